import {createRange} from '../arrays';
import {foldText, splitFoldedWords} from '../text';
import type {Artist, VenueEvent} from './types';

const MAX_PREFIX_LENGTH = 12;

/** A word made only of punctuation, such as "!!!", is kept as it is. */
const splitSearchWords = (text: string): string[] =>
  foldText(text)
    .replace(/['’.]/g, '')
    .replace(/(^| )&(?= |$)/g, '$1and')
    .split(' ')
    .filter(Boolean)
    .flatMap(chunk => {
      const words = splitFoldedWords(chunk);
      return words.length > 0 ? words : [chunk];
    });

/** Adds the joined form of each compound, so that "acdc" finds "AC/DC". */
const listSearchableWords = (text: string): string[] =>
  splitSearchWords(`${text} ${text.replace(/[/-]/g, '')}`);

const takePrefix = (word: string, length: number): string =>
  Array.from(word).slice(0, length).join('');

/** True if each word of `query` starts a word of `text`. */
export const matchesSearch = (text: string, query: string): boolean => {
  const words = listSearchableWords(text);
  return splitSearchWords(query).every(queryWord =>
    words.some(word => word.startsWith(queryWord)),
  );
};

/** The values of a document's `searchPrefixes` index field. */
export const listSearchPrefixes = (text: string): string[] => [
  ...new Set(
    listSearchableWords(text).flatMap(word =>
      createRange(MAX_PREFIX_LENGTH).map(index => takePrefix(word, index + 1)),
    ),
  ),
];

/** The most selective `searchPrefixes` value for `query`; empty if it has none. */
export const getSearchPrefix = (query: string): string => {
  const [longestWord = ''] = splitSearchWords(query).sort(
    (a, b) => b.length - a.length,
  );
  return takePrefix(longestWord, MAX_PREFIX_LENGTH);
};

export const getArtistSearchText = (
  artist: Pick<Artist, 'name' | 'genres'>,
): string => [artist.name, ...artist.genres].join(' ');

export const getEventSearchText = (
  event: Pick<VenueEvent, 'title' | 'slots' | 'genres'>,
): string =>
  [
    event.title,
    ...event.slots.map(slot => slot.artistName),
    ...event.genres,
  ].join(' ');
