import {createRange} from '../../domain/arrays';
import {CallError} from '../../domain/callError';
import {CALL_SCHEMAS} from '../../domain/calls';
import {CONTENT_SCHEMAS} from '../../domain/catalogue/contentSchemas';
import {generateId} from '../../src/utils/generateId';
import {setUpServer} from './support/server';
import {
  CALL_INPUTS,
  CONTENT_FIELDS,
  getValidInput,
} from './support/validInputs';

const VALUES_BY_TYPE = {
  string: '1',
  number: 1,
  boolean: true,
  array: [{toString: 1}],
  object: {toString: 1, length: 1},
};
const BAD_IDS = [
  '',
  'a/b',
  'a/b/c',
  '.',
  '..',
  '__name__',
  '__proto__',
  'a\n',
  'a'.repeat(65),
];
const PROTOTYPE_KEYS = [
  '__proto__',
  'constructor',
  'toString',
  'hasOwnProperty',
];
const OVER_LIMIT_VALUES = {
  string: ['a'.repeat(5001)],
  number: [1e20, -1e20, 0.5],
  array: [createRange(1001).map(String)],
};
const UNUSUAL_TEXTS = [' ', 'a\u0000\ud800', '__proto__', 'constructor'];

const server = setUpServer(beforeAll);

const TARGETS = [
  ...Object.entries(CALL_SCHEMAS).map(([name, schema]) => ({
    name,
    schema,
    sample: CALL_INPUTS[name],
    validInput: getValidInput(name),
    sendInput: input => server.call(server.staff, name, input),
  })),
  ...Object.entries(CONTENT_SCHEMAS).map(([kind, schema]) => ({
    name: `saveContent of ${kind}`,
    schema,
    sample: CONTENT_FIELDS[kind],
    validInput: CONTENT_FIELDS[kind],
    sendInput: fields => server.saveContent(kind, generateId(), 0, fields),
  })),
];

const getType = value => (Array.isArray(value) ? 'array' : typeof value);

/** Lists every nested field, with its path as `details.field` writes it. */
const listFields = (parent, parentKeys = []) =>
  Object.entries(parent).flatMap(([key, value]) => {
    const keys = [...parentKeys, key];
    const field = {
      keys,
      path: keys.join('.').replace(/\.(\d+)/g, '[$1]'),
      type: getType(value),
    };
    // The contents of `fields` are the targets of each kind.
    return typeof value === 'object' && key !== 'fields'
      ? [field, ...listFields(value, keys)]
      : [field];
  });

const replaceField = (input, keys, value) => {
  const copy = JSON.parse(JSON.stringify(input));
  keys.slice(0, -1).reduce((parent, key) => parent[key], copy)[keys.at(-1)] =
    value;
  return JSON.parse(JSON.stringify(copy));
};

beforeAll(async () => {
  await server.saveVenue();
  await server.createContent('artists', {name: 'Nora Vale'}, 'artist');
});

describe.each(TARGETS)('$name', ({schema, sample, validInput, sendInput}) => {
  const fields = listFields(sample);

  const getError = input =>
    sendInput(input).then(
      () => null,
      error => error,
    );

  const expectInvalid = ({keys, path}, values) =>
    Promise.all(
      values.map(async value => {
        const error = await getError(replaceField(validInput, keys, value));
        expect({
          value,
          reason: error?.reason,
          field: error?.details?.field,
        }).toEqual({
          value,
          reason: 'invalid',
          field: expect.stringContaining(path),
        });
      }),
    );

  const expectNoInternalError = async input => {
    const error = await getError(input);
    expect({
      input,
      internalError: error instanceof CallError ? null : error,
    }).toEqual({input, internalError: null});
  };

  test('has a valid sample of every field', () => {
    expect(Object.keys(sample).sort()).toEqual(
      Object.keys(schema.fields).sort(),
    );
    expect(schema.isValidSync(sample)).toBe(true);
  });

  test('refuses input that is not an object', async () => {
    for (const input of ['text', '{}', 1, true, []]) {
      expect(await getError(input)).toMatchObject({reason: 'invalid'});
    }
  });

  test('names a field of the wrong type', async () => {
    for (const field of fields) {
      await expectInvalid(
        field,
        Object.values(VALUES_BY_TYPE).filter(
          value => getType(value) !== field.type,
        ),
      );
    }
  });

  test('names a malformed or reserved id', async () => {
    for (const field of fields.filter(
      ({path, type}) => type === 'string' && /(^id|Id)$/.test(path),
    )) {
      await expectInvalid(field, BAD_IDS);
    }
  });

  test('names a field over its limit', async () => {
    for (const field of fields) {
      await expectInvalid(field, OVER_LIMIT_VALUES[field.type] ?? []);
    }
  });

  test('names a required field that is missing or null', async () => {
    for (const [path, fieldSchema] of Object.entries(schema.fields)) {
      const rejectedValues = [undefined, null].filter(
        value => !fieldSchema.isValidSync(value),
      );
      await expectInvalid({path, keys: [path]}, rejectedValues);
    }
  });

  test('has no internal error for missing fields, null or unusual text', async () => {
    for (const {keys, type} of fields) {
      for (const value of [
        undefined,
        null,
        ...(type === 'string' ? UNUSUAL_TEXTS : []),
      ]) {
        await expectNoInternalError(replaceField(validInput, keys, value));
      }
    }
  });

  test('drops keys named like prototype members', async () => {
    const input = Object.fromEntries([
      ...Object.entries(validInput),
      ...PROTOTYPE_KEYS.map(key => [key, {role: 'staff'}]),
    ]);

    expect(schema.validateSync(input)).toStrictEqual(
      schema.validateSync(validInput),
    );
    await expectNoInternalError(input);
  });
});

test.each([
  ['artists', 'name', 120, length => 'a'.repeat(length)],
  ['artists', 'bio', 5000, length => 'a'.repeat(length)],
  [
    'artists',
    'imageUrl',
    2000,
    length => 'https://a.test/'.padEnd(length, 'a'),
  ],
  ['artists', 'genres', 12, count => createRange(count).map(String)],
  ['artists', 'albums', 50, count => Array(count).fill({title: 'One'})],
  [
    'events',
    'slots',
    30,
    count => Array(count).fill({artistId: 'artist', time: '21:00'}),
  ],
  ['menuItems', 'priceCents', 100_000_000, cents => cents],
])(
  '%s.%s is limited to exactly %d',
  async (kind, field, limit, createValue) => {
    const saveField = size =>
      server.createContent(kind, {
        ...CONTENT_FIELDS[kind],
        [field]: createValue(size),
      });

    await saveField(limit);
    await expect(saveField(limit + 1)).rejects.toMatchObject({
      reason: 'invalid',
      details: {field},
    });
  },
);
