import {useState, type FC, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {FONTS} from '../constants/theme';
import {Field, useInputBoxStyles, type FieldProps} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Eye, EyeOff, Search, X, type IconComponent} from './icons';
import {createThemedStyles, useColors, useIsDark} from './theme';

export interface TextFieldProps extends TextInputProps, FieldProps {
  ref?: Ref<TextInput>;
  label: string;
  /** The label is still read by screen readers. */
  isLabelHidden?: boolean;
  /** For a field too narrow for its error, which the parent shows instead. */
  isCompact?: boolean;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export const TextField: FC<TextFieldProps> = ({
  label,
  hint,
  error,
  isLabelHidden,
  isCompact,
  icon,
  trailing,
  secureTextEntry,
  onBlur,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const accessory = secureTextEntry ? (
    <IconButton
      tone="plain"
      icon={isRevealed ? EyeOff : Eye}
      label={isRevealed ? 'Hide password' : 'Show password'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    trailing
  );

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={isCompact ? undefined : error}>
      <View
        style={[
          boxStyles.box,
          isCompact && styles.compactBox,
          isFocused && boxStyles.focused,
          Boolean(error) && boxStyles.invalid,
        ]}>
        {icon && <Icon icon={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={isCompact ? 1.2 : 2}
          keyboardAppearance={useIsDark() ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          selectionColor={colors.brand}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isCompact && styles.centered,
            style,
          ]}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
};

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(value: string): void;
}

export const SearchField: FC<SearchFieldProps> = props => (
  <TextField
    {...props}
    isLabelHidden
    icon={Search}
    placeholder={props.label}
    autoCorrect={false}
    returnKeyType="search"
    trailing={
      props.value !== '' && (
        <IconButton
          tone="plain"
          icon={X}
          label="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )
    }
  />
);

const useStyles = createThemedStyles(colors => ({
  compactBox: {paddingHorizontal: 4},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: FONTS.body,
    fontSize: 16,
    color: colors.ink,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 124, paddingVertical: 14, textAlignVertical: 'top'},
  centered: {textAlign: 'center'},
  accessory: {marginHorizontal: -10},
}));
