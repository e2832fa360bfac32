import {expect, test} from '@jest/globals';
import {findBlockedWord} from '../../../domain/wall/moderation';

test.each([
  ['scam', 'What a SCAM!'],
  ['scam', 'a scám'],
  ['scam', 'ｓｃａｍ'],
  ['scam', 'sc\u200bam'],
  ['scam', '🔥scam🔥'],
  ['Cheap tickets', 'cheap\n  tickets here'],
  ['cheap tickets', 'cheap-tickets'],
  ['🖕', 'you🖕🏽'],
  ['a$$', 'What an A$$.'],
  ['@resale', 'Message @resale'],
])('entry %j blocks %j', (entry, text) => {
  expect(findBlockedWord(text, ['unrelated', entry])).toBe(entry);
});

test.each([
  ['ass', 'That bass was class'],
  ['cheap tickets', 'cheap beer and tickets'],
  ['a$$', 'What a night'],
  ['@resale', 'No resale please'],
  ['🖕', '👍'],
  ['\u0301', 'What a night'],
])('entry %j allows %j', (entry, text) => {
  expect(findBlockedWord(text, [entry])).toBeUndefined();
});
