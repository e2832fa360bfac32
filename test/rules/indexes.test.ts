// The emulator enforces neither composite indexes nor TTL policies.
import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {readCollectionFields} from './support/collections';
import {BUILDER_CASES} from './support/queryCases';

const RANGE_OPERATORS = ['<', '<=', '>', '>='];

/** Returns null if single-field indexes, which Firestore can merge, serve the query. */
const getRequiredIndex = ({collection, filters, orderBy}) => {
  const rangeFields = filters
    .filter(([, operator]) => RANGE_OPERATORS.includes(operator))
    .map(([field]) => field);
  const sortFields = [
    ...new Set(orderBy ? [orderBy[0], ...rangeFields] : rangeFields),
  ];
  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const fields = [
    ...filters
      .filter(([field]) => !sortFields.includes(field))
      .map(([fieldPath, operator]) =>
        operator.startsWith('array-contains')
          ? {fieldPath, arrayConfig: 'CONTAINS'}
          : {fieldPath, order: 'ASCENDING'},
      ),
    ...sortFields.map(fieldPath => ({fieldPath, order})),
  ];
  return sortFields.length > 0 && fields.length > 1
    ? {collectionGroup: collection, queryScope: 'COLLECTION', fields}
    : null;
};

const INDEX_CASES = BUILDER_CASES.map(({name, spec}) => ({
  name,
  index: getRequiredIndex(spec),
})).filter(({index}) => index);

test.each(INDEX_CASES)('$name has its composite index', ({index}) => {
  expect(indexes).toContainEqual(index);
});

test('no composite index is unused', () => {
  const requiredIndexes = INDEX_CASES.map(({index}) => index);
  indexes.forEach(index => expect(requiredIndexes).toContainEqual(index));
});

test('exactly the collections with deleteAt have a TTL policy on it', () => {
  const expectedPolicies = Object.entries(readCollectionFields())
    .filter(([, fields]) => fields.includes('deleteAt'))
    .map(([name]) => `${name}.deleteAt`);
  const policies = fieldOverrides
    .filter(({ttl}) => ttl)
    .map(({collectionGroup, fieldPath}) => `${collectionGroup}.${fieldPath}`);

  expect(policies.sort()).toEqual(expectedPolicies.sort());
});
