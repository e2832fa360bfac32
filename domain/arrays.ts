/** Keeps the first item of each key, in order. */
export const dedupeBy = <Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] => {
  const seenKeys = new Set<string>();
  return items.filter(item => {
    const key = getKey(item);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
};

export const splitIntoChunks = <Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] =>
  Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

export const sumBy = <Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number => items.reduce((total, item) => total + getValue(item), 0);

export const createRange = (length: number): number[] =>
  Array.from({length}, (_, index) => index);
