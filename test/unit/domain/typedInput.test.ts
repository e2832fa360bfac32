import {describe, expect, test} from '@jest/globals';
import {displayNameSchema} from '../../../domain/accounts/schemas';
import {saveVenueSchema} from '../../../domain/catalogue/schemas';
import {shortCodeSchema} from '../../../domain/rewards/schemas';
import {emailSchema, httpsUrlSchema} from '../../../domain/schemas';
import {postTextSchema} from '../../../domain/wall/schemas';

describe('an email', () => {
  test.each([
    ' Fan@Example.com ',
    'FAN@EXAMPLE.COM\n',
    '\u200bfan@example.com\u00a0',
  ])('%j is normalized', text => {
    expect(emailSchema.validateSync(text)).toBe('fan@example.com');
  });

  test.each(['', 'fan', 'fan@example', 'fan @example.com', 'fan@example,com'])(
    '%j is rejected',
    text => {
      expect(() => emailSchema.validateSync(text)).toThrow(/^Enter .*email/);
    },
  );
});

describe('a typed code', () => {
  test.each(['K7M4TX', 'k7m 4tx', 'K7M-4TX', ' k7m–4tx. ', 'Ｋ７Ｍ４ＴＸ'])(
    '%j is normalized',
    text => {
      expect(shortCodeSchema.validateSync(text)).toBe('K7M4TX');
    },
  );

  test.each(['', 'K7M4T', 'K7M4TXX', 'K7M/TX'])('%j is rejected', text => {
    expect(() => shortCodeSchema.validateSync(text)).toThrow('six letters');
  });
});

describe('a post', () => {
  const graphemes = ['a', '1️⃣', '🇧🇷', '👩🏽‍🎤', '👨‍👩‍👧‍👦', 'e\u0301'];

  test.each(graphemes)('of 500 × %s is accepted', grapheme => {
    expect(postTextSchema.isValidSync(` ${grapheme.repeat(500)}\n`)).toBe(true);
  });

  test.each(graphemes)('of 501 × %s is rejected', grapheme => {
    expect(() => postTextSchema.validateSync(grapheme.repeat(501))).toThrow(
      '500 characters',
    );
  });

  test('of whitespace is rejected', () => {
    expect(() => postTextSchema.validateSync(' \n\u200b')).toThrow(
      'Write something',
    );
  });

  test('of over 20 kB is rejected', () => {
    expect(() =>
      postTextSchema.validateSync(`a${'\u0301'.repeat(10_001)}`),
    ).toThrow('20 kB');
  });

  test('keeps markup and line breaks as typed', () => {
    expect(postTextSchema.validateSync('<b>"a";\r\nb')).toBe('<b>"a";\nb');
  });

  test('loses control characters and unpaired surrogates', () => {
    expect(postTextSchema.validateSync('a\u0000\u202e\ud83db')).toBe('ab');
  });
});

describe('a display name', () => {
  test('is put on one line', () => {
    expect(displayNameSchema.validateSync(' Maya\n <b> ')).toBe('Maya <b>');
  });

  test.each([
    ['M', false],
    ['李雷', true],
    ['🎸'.repeat(30), true],
    ['m'.repeat(31), false],
  ])('%j has validity %s', (name, isValid) => {
    expect(displayNameSchema.isValidSync(name)).toBe(isValid);
  });
});

describe('a link', () => {
  test.each(['tickets.example/Show', ' Https://tickets.example/Show '])(
    '%j is normalized',
    text => {
      expect(httpsUrlSchema.validateSync(text)).toBe(
        'https://tickets.example/Show',
      );
    },
  );

  test.each(['http://tickets.example', 'mailto:a@example.com', 'at the door'])(
    '%j is rejected',
    text => {
      expect(() => httpsUrlSchema.validateSync(text)).toThrow('https://');
    },
  );
});

describe('a time zone', () => {
  const validateTimeZone = timeZone =>
    saveVenueSchema.validateSyncAt('timeZone', {timeZone});

  test.each([
    ['new york', 'America/New_York'],
    [' america / NEW_YORK ', 'America/New_York'],
    ['Berlin', 'Europe/Berlin'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['port-au-prince', 'America/Port-au-Prince'],
    ['dar es salaam', 'Africa/Dar_es_Salaam'],
    ['America/Argentina/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
    ['us/eastern', 'US/Eastern'],
    ['utc', 'UTC'],
  ])('%j resolves to %s', (text, expected) => {
    expect(validateTimeZone(text)).toBe(expected);
  });

  test.each(['', 'EST', '+02:00', 'Gotham', 'Europe/Gotham'])(
    '%j is rejected',
    text => {
      expect(() => validateTimeZone(text)).toThrow('main city');
    },
  );
});
