import {useIsMutating, useMutation} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {getErrorMessage} from '../../../../domain/errorMessages';
import {Button} from '../../../components/Button';
import {ErrorText} from '../../../components/Field';
import {StackHeader} from '../../../components/Header';
import {Row} from '../../../components/layout';
import {Screen, ScrollBody} from '../../../components/Screen';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {OfflineNotice} from '../../shared/OfflineBanner';
import {UPLOAD_MUTATION_KEY} from './uploads';
import {useEditorForm, type EditorFormOptions} from './useEditorForm';

interface EditorShellProps<Values, Fields>
  extends EditorFormOptions<Values, Fields> {
  title: string;
  saveLabel: string;
  headerAction?: ReactNode;
  children: ReactNode;
  onBack(): void;
  onSaved(): void;
  /** Offers "Save and add another". */
  onSavedForAnother?(values: Values): void;
}

/** The frame of every staff form: validation, saving and edit conflicts. */
export const EditorShell = <Values extends FieldValues, Fields>({
  title,
  saveLabel,
  headerAction,
  children,
  onBack,
  onSaved,
  onSavedForAnother,
  ...formOptions
}: EditorShellProps<Values, Fields>): ReactElement => {
  const editor = useEditorForm(formOptions);
  const resolution = useMutation({
    mutationFn: editor.rebase,
    onSuccess: (_, keptValues) =>
      keptValues === 'mine' && editor.submit(onSaved),
  });
  const pendingResolution = resolution.isPending && resolution.variables;

  const footer = (
    <>
      <ErrorText message={editor.errorSummary} />
      <SaveButtons
        label={saveLabel}
        isSaving={editor.isSaving}
        onSave={() => editor.submit(onSaved)}
        onSaveForAnother={
          onSavedForAnother && (() => editor.submit(onSavedForAnother))
        }
      />
    </>
  );

  return (
    <FormProvider {...editor.form}>
      <Screen footer={footer}>
        <StackHeader title={title} onBack={onBack}>
          {headerAction}
        </StackHeader>
        <ScrollBody gap={14}>
          <OfflineNotice message="What you type stays here until you can save." />
          {children}
        </ScrollBody>
      </Screen>
      {editor.hasConflict && (
        <Sheet title="This has changed" onClose={editor.dismissConflict}>
          <Text color="muted">
            It was saved or deleted after you opened it. Which version should
            stand?
          </Text>
          <ErrorText
            message={resolution.error && getErrorMessage(resolution.error)}
          />
          <Button
            label="Load the latest version"
            isLoading={pendingResolution === 'theirs'}
            onPress={() => resolution.mutate('theirs')}
          />
          <Button
            tone="danger"
            label="Replace it with mine"
            isLoading={pendingResolution === 'mine'}
            onPress={() => resolution.mutate('mine')}
          />
        </Sheet>
      )}
    </FormProvider>
  );
};

interface SaveButtonsProps {
  label: string;
  isSaving: boolean;
  onSave(): void;
  onSaveForAnother?(): void;
}

const SaveButtons = ({
  label,
  isSaving,
  onSave,
  onSaveForAnother,
}: SaveButtonsProps): ReactElement => {
  const isUploading = useIsMutating({mutationKey: UPLOAD_MUTATION_KEY}) > 0;
  return (
    <Row gap={10} align="stretch">
      {onSaveForAnother && (
        <Button
          fill
          size="small"
          tone="soft"
          label="Save and add another"
          disabled={isUploading || isSaving}
          onPress={onSaveForAnother}
        />
      )}
      <Button
        fill
        label={label}
        disabled={isUploading}
        isLoading={isSaving}
        onPress={onSave}
      />
    </Row>
  );
};
