import type {FC, PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {layoutStyles, Row, useBreakpoints} from './layout';
import {createThemedStyles} from './theme';

/** Shows `detail` beside its children on a tablet, and only its children on a phone. */
export const SplitView: FC<PropsWithChildren<{detail: ReactNode}>> = ({
  detail,
  children,
}) => {
  const styles = useStyles();
  const {isSplit} = useBreakpoints();
  return (
    <Row fill align="stretch">
      <View style={isSplit ? styles.list : layoutStyles.fill}>{children}</View>
      {/* Hidden, not unmounted, so that rotating a tablet keeps an open form. */}
      <View style={isSplit ? styles.detail : styles.hidden}>{detail}</View>
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  list: {width: '35%', minWidth: 320},
  detail: {
    flex: 1,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  hidden: {display: 'none'},
}));
