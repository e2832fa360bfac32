import type {FC} from 'react';
import {Icon} from '../../components/Icon';
import {ScanLine} from '../../components/icons';
import {Backdrop} from '../../components/layout';
import {Rings} from '../../components/Rings';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {Touchable} from '../../components/Touchable';
import {RADII, TIER_COLORS} from '../../constants/theme';

const RING_COLORS = [
  ...TIER_COLORS.standard.gradient,
  ...TIER_COLORS.standard.rings.slice(1, 3),
];

export const ScanTile: FC<{onPress(): void}> = ({onPress}) => {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Backdrop style={styles.art}>
        <Rings
          colors={RING_COLORS}
          outerSize={224}
          innerSize={76}
          style={styles.rings}>
          <Icon icon={ScanLine} size={36} color="onBrand" />
        </Rings>
      </Backdrop>
      <Text variant="display" color="white">
        Scan
      </Text>
      <Text variant="small" color="white">
        Award or redeem points
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  tile: {
    gap: 2,
    paddingVertical: 23,
    paddingLeft: 20,
    paddingRight: 120,
    overflow: 'hidden',
    borderRadius: RADII.poster,
    backgroundColor: colors.panel,
  },
  art: {alignItems: 'flex-end', justifyContent: 'center'},
  rings: {marginRight: -56},
}));
