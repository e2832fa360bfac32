import type {FC} from 'react';
import {View} from 'react-native';
import {RADII} from '../constants/theme';
import {Card} from './Card';
import {layoutStyles, Row} from './layout';
import {Text} from './Text';
import {createThemedStyles} from './theme';

export const NumberedList: FC<{items: readonly string[]}> = ({items}) => {
  const styles = useStyles();
  return (
    <Card variant="sunken" style={styles.list}>
      {items.map((item, index) => (
        <Row key={item} gap={12}>
          <View style={[layoutStyles.center, styles.number]}>
            <Text variant="label" color="onBrand" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text style={layoutStyles.fill}>{item}</Text>
        </Row>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  list: {gap: 14},
  number: {
    width: 28,
    height: 28,
    borderRadius: RADII.round,
    backgroundColor: colors.brand,
  },
}));
