import {createAdminClient} from '../../../dev/stack/adminClient';
import {resetBackend} from '../../../dev/stack/resetBackend';
import {stackSettings} from '../../support/stack';

// The same code is drawn three times before a different one.
jest.mock('nanoid', () => {
  const actual = jest.requireActual('nanoid');
  const codes = ['K7M4TX', 'K7M4TX', 'K7M4TX', 'ACDEFH'];
  return {
    ...actual,
    customAlphabet: (alphabet, length) =>
      length === 6
        ? () => codes.shift()
        : actual.customAlphabet(alphabet, length),
  };
});

test('two tokens never share a typed code', async () => {
  await resetBackend(stackSettings);
  const {call, createUser} = createAdminClient(stackSettings);
  const member = await createUser({displayName: 'Maya Okafor'});

  const first = await call(member, 'issueQrToken');
  const second = await call(member, 'issueQrToken');

  expect([first.shortCode, second.shortCode]).toEqual(['K7M4TX', 'ACDEFH']);
});
