import {CALL_SCHEMAS} from '../../domain/calls';
import {getOutcome} from './support/outcomes';
import {setUpServer} from './support/server';
import {getValidInput} from './support/validInputs';

const PUBLIC_CALLS = ['requestMagicLink', 'redeemMagicLink', 'unregisterPush'];
const MEMBER_CALLS = [
  'createProfile',
  'issueQrToken',
  'createPost',
  'deletePost',
  'reportPost',
  'registerPush',
];

/** A new function is expected to be for staff until it is listed above. */
const STAFF_CALLS = Object.keys(CALL_SCHEMAS).filter(
  name => ![...PUBLIC_CALLS, ...MEMBER_CALLS, 'deleteAccount'].includes(name),
);

const SIGNED_OUT_OUTCOMES = {
  guest: 'signed-out',
  deletedMember: 'signed-out',
  deletedStaff: 'signed-out',
};
const AUTHORIZED_OUTCOME = expect.not.stringMatching(/signed-out|staff-only/);

const server = setUpServer(beforeAll);
let callers;

beforeAll(async () => {
  const member = await server.createMember();
  callers = {
    guest: null,
    deletedMember: {id: 'deleted', hasStaffClaim: false},
    deletedStaff: {id: 'deleted', hasStaffClaim: true},
    member,
    removedStaff: {...member, hasStaffClaim: true},
    roleWithoutClaim: {...server.staff, hasStaffClaim: false},
    staff: server.staff,
  };
});

const expectOutcomes = async (name, expectedOutcomes) => {
  const outcomes = {};
  for (const caller of Object.keys(expectedOutcomes)) {
    outcomes[caller] = await getOutcome(
      server.call(callers[caller], name, getValidInput(name)),
    );
  }
  expect(outcomes).toEqual(expectedOutcomes);
};

test.each(PUBLIC_CALLS)('%s is for anyone', name =>
  expectOutcomes(name, {guest: AUTHORIZED_OUTCOME}),
);

test.each(MEMBER_CALLS)('%s is for members', name =>
  expectOutcomes(name, {...SIGNED_OUT_OUTCOMES, member: AUTHORIZED_OUTCOME}),
);

test.each(STAFF_CALLS)('%s is for staff', name =>
  expectOutcomes(name, {
    ...SIGNED_OUT_OUTCOMES,
    member: 'staff-only',
    removedStaff: 'staff-only',
    roleWithoutClaim: 'staff-only',
    staff: AUTHORIZED_OUTCOME,
  }),
);

test('deleteAccount needs only a token, so that a repeat succeeds', () =>
  expectOutcomes('deleteAccount', {guest: 'signed-out', deletedMember: 'ok'}));
