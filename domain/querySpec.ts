import type {CollectionName} from './documents';

/** Firestore's maximum number of values in an `in` filter. */
export const IN_FILTER_LIMIT = 30;

export type Filter = [
  field: string,
  operator:
    | '=='
    | '<'
    | '<='
    | '>'
    | '>='
    | 'in'
    | 'array-contains'
    | 'array-contains-any',
  value: unknown,
];

/** A query as data, so that both SDKs can run it and a test can check its index. */
export interface QuerySpec<Name extends CollectionName> {
  collection: Name;
  filters: Filter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'];
}

export const defineQuery = <Name extends CollectionName>(
  collection: Name,
  filters: Filter[] = [],
  orderBy?: QuerySpec<Name>['orderBy'],
): QuerySpec<Name> => ({collection, filters, orderBy});
