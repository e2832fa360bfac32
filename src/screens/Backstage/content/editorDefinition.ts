import type {FC} from 'react';
import type {ContentFields} from '../../../../domain/catalogue/contentSchemas';
import type {FieldError} from '../../../../domain/catalogue/schedule';
import type {
  ContentDocuments,
  ContentKind,
} from '../../../../domain/catalogue/types';
import type {EditorTarget} from '../../../navigation/routes';
import type {Runtime} from '../../../sync/createRuntime';
import type {FieldReader} from '../editor/validateFields';

export interface FieldsProps<Kind extends ContentKind> {
  /** Undefined until the document is first saved. */
  document?: ContentDocuments[Kind];
  onOpen(target: EditorTarget): void;
  onClose(): void;
}

interface SaveContext<Kind extends ContentKind> extends Runtime {
  document?: ContentDocuments[Kind];
  unsavedUploads: ReadonlySet<string>;
}

/** What the shared editor needs to know about one kind of content. */
export interface EditorDefinition<Kind extends ContentKind, Values> {
  kind: Kind;
  Fields: FC<FieldsProps<Kind>>;
  saveLabel?: string;
  /** The values that a duplicate does not take from its original. */
  copyOverrides?: Partial<Values>;
  /** Without a document, returns the values of a new one. */
  toValues(
    document: ContentDocuments[Kind] | undefined,
    runtime: Runtime,
  ): Values;
  /** Returns the input for the kind's schema. */
  toFields(values: Values, readField: FieldReader, runtime: Runtime): unknown;
  /** Checks the rules between fields, once each field is valid. */
  checkFields?(fields: ContentFields[Kind], runtime: Runtime): FieldError[];
  /** Rejects to stop the save. */
  verifyBeforeSave?(
    fields: ContentFields[Kind],
    context: SaveContext<Kind>,
  ): Promise<void>;
  /** The values that "Save and add another" carries into the next form. */
  getCarriedValues?(savedValues: Values): Partial<Values>;
}
