// Genres and menu tags.
import {dedupeBy} from '../arrays';
import {capitalize, cleanLine, foldText} from '../text';

export interface Tag {
  key: string;
  label: string;
}

interface TagCount extends Tag {
  count: number;
}

/** "Hip-Hop", "hip hop" and "HIPHOP" share one key. */
export const getTagKey = (tag: string): string =>
  foldText(tag).replace(/[\s\u2010-\u2015-]/g, '');

export const dedupeTags = (tags: readonly string[]): string[] =>
  dedupeBy(tags.map(cleanLine).filter(getTagKey), getTagKey);

export const splitTagList = (text: string): string[] =>
  dedupeTags(text.split(/[,;，、\n]/));

export const hasTag = (tags: readonly string[], key: string): boolean =>
  tags.some(tag => getTagKey(tag) === key);

const isMixedCase = (text: string): boolean =>
  text !== text.toLowerCase() && text !== text.toUpperCase();

const chooseLabel = (spellings: readonly string[]): string =>
  capitalize(spellings.find(isMixedCase) ?? spellings[0] ?? '');

/** Merges the spellings of each tag and sorts the most used first. */
export const countTags = (
  tagLists: ReadonlyArray<readonly string[]>,
): TagCount[] => {
  const spellingsByKey = new Map<string, string[]>();
  for (const tag of tagLists.flatMap(dedupeTags)) {
    const key = getTagKey(tag);
    spellingsByKey.set(key, [...(spellingsByKey.get(key) ?? []), tag]);
  }
  return Array.from(spellingsByKey, ([key, spellings]) => ({
    key,
    label: chooseLabel(spellings),
    count: spellings.length,
  })).sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1));
};
