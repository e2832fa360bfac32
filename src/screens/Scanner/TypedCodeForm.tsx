import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {shortCodeSchema} from '../../../domain/rewards/schemas';
import {IconButton} from '../../components/IconButton';
import {X} from '../../components/icons';
import {FONTS, STAFF_TARGET_SIZE} from '../../constants/theme';
import {SingleFieldForm} from '../shared/SingleFieldForm';

interface TypedCodeFormProps {
  onSubmit(shortCode: string): Promise<void>;
  onCancel(): void;
}

export const TypedCodeForm: FC<TypedCodeFormProps> = ({onSubmit, onCancel}) => (
  <SingleFieldForm
    field={{
      name: 'shortCode',
      label: 'Code under their QR',
      autoFocus: true,
      autoCapitalize: 'characters',
      autoComplete: 'off',
      autoCorrect: false,
      style: styles.input,
      trailing: (
        <IconButton
          tone="plain"
          icon={X}
          size={STAFF_TARGET_SIZE}
          label="Back to the camera"
          onPress={onCancel}
        />
      ),
    }}
    schema={shortCodeSchema}
    submitLabel="Find member"
    onSubmit={onSubmit}
  />
);

const styles = StyleSheet.create({
  input: {fontFamily: FONTS.bold, fontSize: 28, letterSpacing: 4},
});
