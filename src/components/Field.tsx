import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../constants/theme';
import {Icon} from './Icon';
import {CircleAlert} from './icons';
import {Column, layoutStyles, Row} from './layout';
import {Text} from './Text';
import {createThemedStyles} from './theme';
import {useScreenReaderMessage} from './useScreenReaderMessage';

/** Renders nothing without a message. */
export const ErrorText: FC<{message?: string | null}> = ({message}) => {
  useScreenReaderMessage(message);

  return message ? (
    <Row role="alert" gap={6} align="flex-start">
      <View style={styles.errorIcon}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="label" color="danger" style={layoutStyles.shrink}>
        {message}
      </Text>
    </Row>
  ) : null;
};

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** A label above an input, with its hint or error below. */
export const Field: FC<PropsWithChildren<FieldProps>> = ({
  label,
  hint,
  error,
  children,
}) => (
  <Column gap={6}>
    {label ? <Text variant="label">{label}</Text> : null}
    {children}
    {hint && !error ? (
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    ) : null}
    <ErrorText message={error} />
  </Column>
);

export const useInputBoxStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}`},
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));

const styles = StyleSheet.create({errorIcon: {marginTop: 2}});
