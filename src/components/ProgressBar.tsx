import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../constants/theme';
import {useColors} from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  barColor?: string;
  trackColor?: string;
}

export const ProgressBar: FC<ProgressBarProps> = ({
  label,
  fraction,
  barColor,
  trackColor,
}) => {
  const colors = useColors();
  const percent = Math.floor(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: trackColor ?? colors.line}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: barColor ?? colors.brand},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({bar: {height: 8, borderRadius: RADII.round}});
