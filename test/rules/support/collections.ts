import ts from 'typescript';

const DOCUMENTS_FILE = 'domain/documents.ts';

/** Maps each collection of the `Documents` type to its field names. */
export const readCollectionFields = () => {
  const program = ts.createProgram([DOCUMENTS_FILE], {
    lib: ['lib.es5.d.ts'],
    types: [],
  });
  const checker = program.getTypeChecker();
  const declaration = program
    .getSourceFile(DOCUMENTS_FILE)
    .statements.find(statement => statement.name?.text === 'Documents');
  const listFields = collection =>
    checker
      .getTypeOfSymbol(collection)
      .getProperties()
      .map(field => field.name);

  return Object.fromEntries(
    checker
      .getTypeAtLocation(declaration)
      .getProperties()
      .map(collection => [collection.name, listFields(collection)]),
  );
};
