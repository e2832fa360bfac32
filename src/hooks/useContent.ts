import type {ContentDocuments, ContentKind} from '../../domain/catalogue/types';
import {queryByField} from '../../domain/queries';
import {idSchema} from '../../domain/schemas';
import {useRuntime} from '../context/RuntimeContext';
import type {CatalogueView} from '../sync/catalogueView';
import type {LoadStatus} from '../sync/liveList';
import {useCatalogue, useCatalogueStatus} from './useCatalogue';
import {useLiveList, type PagedItems} from './useLiveList';

export interface LoadedDocument<Document> {
  /** Undefined with status `loaded` means that it does not exist. */
  document: Document | undefined;
  status: LoadStatus;
  retry(): void;
}

type CachedLists = {[Kind in ContentKind]?: Array<ContentDocuments[Kind]>};

const findCached = <Kind extends ContentKind>(
  lists: CachedLists,
  kind: Kind,
  id: string | null,
) => lists[kind]?.find(item => item.id === id);

/** Returns a document from the cache, or from the server if it is not cached. */
export const useContent = <Kind extends ContentKind>(
  kind: Kind,
  id: string | null,
): LoadedDocument<ContentDocuments[Kind]> => {
  const cached = useCatalogue((catalogue: CatalogueView) =>
    findCached(catalogue, kind, id),
  );
  // The id may come from a link, and the SDK throws on a malformed one.
  const shouldFetch = !cached && idSchema.required().isValidSync(id);
  const {items, status, retry} = useLiveList(
    shouldFetch ? queryByField(kind, '__name__', '==', id) : null,
  );
  return {document: cached ?? items[0], status, retry};
};

/** Presents items from the cached catalogue as a list with no further pages. */
export const useCachedList = <Item>(items: Item[]): PagedItems<Item> => ({
  items,
  status: useCatalogueStatus(),
  hasMore: false,
  loadMore: () => {},
  retry: useRuntime().connection.retry,
});
