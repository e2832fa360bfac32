import {
  Component,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {GUTTER} from '../constants/theme';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {RotateCcw, TriangleAlert} from './icons';
import {createThemedStyles} from './theme';

/** Depends on no navigation or data, so it renders when they cannot. */
export const FullScreenMessage: FC<EmptyStateProps> = props => (
  <View style={useStyles().screen}>
    <EmptyState {...props} />
  </View>
);

/** Catches a render error, and offers to mount its children afresh. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{onReset?(): void}>,
  {hasError: boolean}
> {
  override state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  resetError = (): void => {
    this.props.onReset?.();
    this.setState({hasError: false});
  };

  override render(): ReactNode {
    return this.state.hasError ? (
      <FullScreenMessage
        icon={TriangleAlert}
        title="Something went wrong"
        message="That screen couldn’t be shown. Your points and account are safe."
        action={{
          label: 'Back to Tonight',
          icon: RotateCcw,
          onPress: this.resetError,
        }}
      />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: GUTTER,
    backgroundColor: colors.ground,
  },
}));
