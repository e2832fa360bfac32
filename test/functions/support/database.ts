/** Returns the data of every document by path, subcollections included. */
export const dumpDatabase = async parent => {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    const {docs} = await collection.get();
    const descendants = await Promise.all(
      docs.map(doc => dumpDatabase(doc.ref)),
    );
    Object.assign(
      documents,
      Object.fromEntries(docs.map(doc => [doc.ref.path, doc.data()])),
      ...descendants,
    );
  }
  return documents;
};
