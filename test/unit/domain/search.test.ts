import {describe, expect, test} from '@jest/globals';
import {
  getSearchPrefix,
  listSearchPrefixes,
  matchesSearch,
} from '../../../domain/catalogue/search';

describe.each([
  ['mo', 'MØ'],
  ['bjork', 'Björk'],
  ['BJÖ', 'Bjo\u0308rk'],
  [' motel  saf', 'Saffron Motel'],
  ['dangelo', 'D’Angelo'],
  ["d'ang", 'D’Angelo'],
  ['rem', 'R.E.M.'],
  ['iron and wine', 'Iron & Wine'],
  ['ac/dc', 'AC/DC'],
  ['acdc', 'AC/DC'],
  ['hip hop', 'Hip-Hop'],
  ['hiphop', 'Hip-Hop'],
  ['hip-hop', 'Hip Hop'],
  ['!!!', '!!!'],
  ['strasse', 'Straße'],
  ['кино', 'Кино'],
  ['東京', '東京事変'],
  ['einsturzenden', 'Einstürzenden'],
])('query %j', (query, text) => {
  test(`matches ${text}`, () => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  test(`has its prefix in the index of ${text}`, () => {
    expect(listSearchPrefixes(text)).toContain(getSearchPrefix(query));
  });
});

test.each(['tel', 'saffron hotel', '.*'])(
  'query %j does not match Saffron Motel',
  query => {
    expect(matchesSearch('Saffron Motel', query)).toBe(false);
  },
);

test('a blank query matches everything', () => {
  expect(matchesSearch('Saffron Motel', ' ')).toBe(true);
});
