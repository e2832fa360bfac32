import type {FC, PropsWithChildren, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {X} from '../../components/icons';
import {Column, Row} from '../../components/layout';
import {getContentStyle, InsetsOverride} from '../../components/Screen';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {GUTTER, RADII, STAFF_TARGET_SIZE} from '../../constants/theme';
import {useVenue} from '../../hooks/useCatalogue';
import {useAppNavigation} from '../../navigation/routes';

/** A header and a panel of controls around the viewfinder, drawn over the camera. */
export const ScannerLayout: FC<
  PropsWithChildren<{title: string; controls: ReactNode}>
> = ({title, controls, children}) => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <>
      <Row gap={8} style={[styles.header, {paddingTop: top + 10}]}>
        <IconButton
          icon={X}
          size={STAFF_TARGET_SIZE}
          label="Close scanner"
          onPress={useAppNavigation().goBack}
        />
        <Column fill style={styles.title}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text variant="small" align="center" numberOfLines={1}>
            {useVenue().name}
          </Text>
        </Column>
      </Row>
      <Column fill>
        <InsetsOverride bottom={0}>{children}</InsetsOverride>
      </Column>
      <Column
        gap={10}
        style={[
          getContentStyle('sheet'),
          styles.controls,
          {paddingBottom: bottom + 16},
        ]}>
        {controls}
      </Column>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  header: {
    paddingHorizontal: GUTTER,
    paddingBottom: 10,
    backgroundColor: colors.backdrop,
  },
  title: {marginRight: STAFF_TARGET_SIZE},
  controls: {
    paddingTop: 18,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
