import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {
  CONTENT_SCHEMAS,
  type ContentFields,
} from '../../../../domain/catalogue/contentSchemas';
import type {
  ContentDocuments,
  ContentKind,
} from '../../../../domain/catalogue/types';
import {capitalize} from '../../../../domain/text';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconButton} from '../../../components/IconButton';
import {Trash} from '../../../components/icons';
import {showToast} from '../../../components/Toast';
import {useRuntime} from '../../../context/RuntimeContext';
import {useContent} from '../../../hooks/useContent';
import type {EditorTarget} from '../../../navigation/routes';
import {generateId} from '../../../utils/generateId';
import {MissingDocument} from '../../shared/MissingDocument';
import {EditorShell} from '../editor/EditorShell';
import {
  saveWithUploads,
  UnsavedUploadsContext,
  useUnsavedUploads,
} from '../editor/uploads';
import type {UnsavedChangesGuard} from '../editor/useUnsavedChangesGuard';
import {validateFields} from '../editor/validateFields';
import {CONTENT_LABELS} from './contentLabels';
import type {EditorDefinition} from './editorDefinition';

export interface EditorProps {
  target: EditorTarget;
  guard: UnsavedChangesGuard;
  onOpen(target: EditorTarget): void;
  onClose(): void;
}

interface ContentEditorProps<Kind extends ContentKind, Values>
  extends EditorProps {
  definition: EditorDefinition<Kind, Values>;
}

const ContentForm = <Kind extends ContentKind, Values extends FieldValues>({
  definition,
  target,
  source,
  guard,
  onOpen,
  onClose,
}: ContentEditorProps<Kind, Values> & {
  source?: ContentDocuments[Kind];
}): ReactElement => {
  const {kind, Fields, toValues, toFields} = definition;
  const {noun, deleteMessage} = CONTENT_LABELS[kind];
  const runtime = useRuntime();
  const {api} = runtime;
  const unsavedUploads = useUnsavedUploads();
  const document = target.id ? source : undefined;
  const [isDeleting, setIsDeleting] = useState(false);
  // A new document's id is fixed here, so that a retried save cannot create two.
  const [{id, values}, setDraft] = useState(() => ({
    id: target.id ?? generateId(),
    values: {
      ...toValues(source, runtime),
      ...(target.copyOfId && definition.copyOverrides),
    },
  }));

  const parseValues = (typedValues: Values) => {
    const {fields, errors} = validateFields(CONTENT_SCHEMAS[kind], readField =>
      toFields(typedValues, readField, runtime),
    );
    return {
      fields,
      errors:
        (fields &&
          errors.length === 0 &&
          definition.checkFields?.(fields, runtime)) ||
        errors,
    };
  };

  const save = async (fields: ContentFields[Kind], version: number) => {
    await definition.verifyBeforeSave?.(fields, {
      ...runtime,
      document,
      unsavedUploads,
    });
    await saveWithUploads(unsavedUploads, fields, () =>
      api.call('saveContent', {kind, id, version, fields}),
    );
  };

  const fetchLatest = async () => {
    const latest = (await api.fetchDocument<ContentKind>(kind, id)) as
      | ContentDocuments[Kind]
      | null;
    return {
      values: toValues(latest ?? undefined, runtime),
      version: latest?.version ?? 0,
    };
  };

  const closeWithToast = (verb: string) => {
    showToast(`${capitalize(noun)} ${verb}`);
    guard.runUnguarded(onClose);
  };

  const startAnother = (savedValues: Values) => {
    showToast(`${capitalize(noun)} saved`, 'Here’s a fresh form.');
    setDraft({
      id: generateId(),
      values: {
        ...toValues(undefined, runtime),
        ...definition.getCarriedValues?.(savedValues),
      },
    });
  };

  return (
    <UnsavedUploadsContext value={unsavedUploads}>
      <EditorShell
        key={id}
        title={`${document ? 'Edit' : 'New'} ${noun}`}
        saveLabel={definition.saveLabel ?? `Save ${noun}`}
        headerAction={
          document && (
            <IconButton
              tone="danger"
              icon={Trash}
              label="Delete"
              onPress={() => setIsDeleting(true)}
            />
          )
        }
        initialState={{values, version: document?.version ?? 0}}
        parseValues={parseValues}
        save={save}
        fetchLatest={fetchLatest}
        onDirtyChange={guard.setDirty}
        onBack={() => guard.runGuarded(onClose)}
        onSaved={() => closeWithToast('saved')}
        onSavedForAnother={document ? undefined : startAnother}>
        <Fields document={document} onOpen={onOpen} onClose={onClose} />
      </EditorShell>
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          title={`Delete this ${noun}?`}
          message={deleteMessage}
          confirmLabel={`Delete ${noun}`}
          onConfirm={() =>
            api
              .call('deleteContent', {kind, id})
              .then(() => closeWithToast('deleted'))
          }
          onClose={() => setIsDeleting(false)}
        />
      )}
    </UnsavedUploadsContext>
  );
};

/** Loads the target's document, then shows the form of its kind. */
export const ContentEditor = <
  Kind extends ContentKind,
  Values extends FieldValues,
>(
  props: ContentEditorProps<Kind, Values>,
): ReactElement => {
  const {kind} = props.definition;
  const sourceId = props.target.id ?? props.target.copyOfId ?? null;
  const {document, ...loadState} = useContent(kind, sourceId);
  // Kept, so that a deletion elsewhere does not close a form with typed changes.
  const [source, setSource] = useState(document);
  if (document && document !== source) {
    setSource(document);
  }

  return sourceId && !source ? (
    <MissingDocument
      {...loadState}
      noun={capitalize(CONTENT_LABELS[kind].noun)}
      onBack={props.onClose}
    />
  ) : (
    <ContentForm {...props} source={source} />
  );
};
