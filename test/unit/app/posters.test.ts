import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {designPoster} from '../../../src/components/poster/designPoster';
import {assertProperty} from '../support/assertProperty';

const anyName = fc.string({unit: 'grapheme'});

test('a name always has the same poster', () => {
  assertProperty(
    fc.property(anyName, name => {
      expect(designPoster(name)).toEqual(designPoster(name));
    }),
  );
});

test('case and surrounding spaces do not change a poster', () => {
  expect(designPoster(' SAFFRON MOTEL ')).toEqual(
    designPoster('Saffron Motel'),
  );
});

test('similar names have different posters', () => {
  expect(designPoster('Open Mic 1')).not.toEqual(designPoster('Open Mic 2'));
});

test('every coordinate is finite, because the native path parser throws otherwise', () => {
  assertProperty(
    fc.property(anyName, name => {
      expect(JSON.stringify(designPoster(name))).not.toMatch(
        /NaN|Infinity|undefined|null/,
      );
    }),
  );
});
