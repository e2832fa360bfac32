import type {FC} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {createRange} from '../../domain/arrays';
import {RADII} from '../constants/theme';
import {EmptyState} from './EmptyState';
import {RotateCcw, WifiOff} from './icons';
import {Column, Row} from './layout';
import {createThemedStyles, useColors} from './theme';

export const Skeleton: FC<{rowCount?: number}> = ({rowCount = 4}) => {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={10}>
      {createRange(rowCount).map(index => (
        <Row key={index} gap={12} style={styles.row}>
          <View style={styles.thumbnail} />
          <Column fill gap={10}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
};

export const Spinner: FC<{label: string}> = ({label}) => (
  <View accessible role="progressbar" aria-label={label}>
    <ActivityIndicator aria-hidden size="large" color={useColors().brandText} />
  </View>
);

interface LoadStateProps {
  status: 'loading' | 'failed';
  onRetry(): void;
}

/** The placeholder for content that has not loaded. */
export const LoadState: FC<LoadStateProps> = ({status, onRetry}) =>
  status === 'loading' ? (
    <Skeleton />
  ) : (
    <EmptyState
      icon={WifiOff}
      title="Can’t reach the venue"
      message="You’re offline or the signal is weak. Check your connection and try again."
      action={{label: 'Try again', icon: RotateCcw, onPress: onRetry}}
    />
  );

const useStyles = createThemedStyles(colors => ({
  row: {padding: 12, borderRadius: RADII.card, backgroundColor: colors.sunken},
  thumbnail: {
    width: 52,
    height: 52,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.line,
  },
  line: {
    width: '70%',
    height: 12,
    borderRadius: RADII.round,
    backgroundColor: colors.line,
  },
  shortLine: {width: '40%'},
}));
