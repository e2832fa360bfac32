import {expect, test} from '@jest/globals';
import {
  countTags,
  getTagKey,
  splitTagList,
} from '../../../domain/catalogue/tags';

test('three spellings of a genre make one chip with three shows', () => {
  expect(countTags([['jazz '], ['JAZZ'], ['Jazz']])).toEqual([
    {key: 'jazz', label: 'Jazz', count: 3},
  ]);
});

test.each([
  ['Hip-Hop', 'hip hop'],
  ['Hip–Hop', 'HIPHOP'],
  ['Forró', 'forro'],
  ['R & B', 'r&b'],
  ['Ｊａｚｚ', 'jazz'],
])('%j and %j are one tag', (first, second) => {
  expect(getTagKey(first)).toBe(getTagKey(second));
});

test('a show counts once for a tag that it repeats', () => {
  expect(countTags([['Jazz', 'jazz']])).toMatchObject([{count: 1}]);
});

test('the most used tag is first', () => {
  expect(countTags([['Blues', 'Soul'], ['Soul']])[0].label).toBe('Soul');
});

test('a typed list drops blanks and repeats', () => {
  expect(splitTagList(' Jazz,, soul; JAZZ\nNew  wave、演歌,')).toEqual([
    'Jazz',
    'soul',
    'New wave',
    '演歌',
  ]);
});
