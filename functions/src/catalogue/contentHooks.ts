import type {ContentFields} from '../../../domain/catalogue/contentSchemas';
import type {
  ContentDocuments,
  ContentKind,
  ContentMetadata,
} from '../../../domain/catalogue/types';
import type {StoreTransaction} from '../core/store';
import type {ServerContext} from '../services/ServerServices';

export interface EditContext extends ServerContext {
  transaction: StoreTransaction;
}

export interface ContentEdit<Kind extends ContentKind> {
  fields: ContentFields[Kind];
  metadata: ContentMetadata;
  previous: ContentDocuments[Kind] | null;
  notifyFollowers: boolean;
}

/** What differs between kinds of content. Hooks read before they write. */
export interface ContentHooks<Kind extends ContentKind> {
  /** Returns the document to store, and queues any related writes. */
  prepareSave(
    context: EditContext,
    edit: ContentEdit<Kind>,
  ): Promise<ContentDocuments[Kind]>;
  /** Throws to reject the deletion. */
  prepareDelete?(
    context: EditContext,
    document: ContentDocuments[Kind],
  ): Promise<void>;
  /** The cache partition of `document`. The default is the kind's name. */
  getPartition?(document: ContentDocuments[Kind]): string;
  /** Maps the path of each image field to its URL. */
  getImages?(document: ContentDocuments[Kind]): Record<string, string | null>;
  getSearchText?(document: ContentDocuments[Kind]): string;
}
