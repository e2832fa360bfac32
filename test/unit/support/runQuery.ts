const OPERATORS = {
  '==': (a, b) => a === b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
  in: (value, values) => values.includes(value),
  'array-contains': (values, value) => values.includes(value),
};

const compareValues = (a, b) => Number(a > b) - Number(a < b);

/** Evaluates a `QuerySpec` as Firestore does. A cursor is a document as it was read. */
export const runQuery = (
  documents,
  {filters, orderBy = ['id', 'asc']},
  {startAfter, endAt, limit} = {},
) => {
  const [sortField, direction] = orderBy;
  const compareDocuments = (a, b) =>
    (compareValues(a[sortField], b[sortField]) || compareValues(a.id, b.id)) *
    (direction === 'asc' ? 1 : -1);

  return documents
    .filter(document =>
      filters.every(([field, operator, value]) =>
        OPERATORS[operator](
          document[field === '__name__' ? 'id' : field],
          value,
        ),
      ),
    )
    .filter(
      document => !startAfter || compareDocuments(document, startAfter) > 0,
    )
    .filter(document => !endAt || compareDocuments(document, endAt) <= 0)
    .sort(compareDocuments)
    .slice(0, limit);
};
