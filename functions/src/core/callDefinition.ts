import {ValidationError, type Schema} from 'yup';
import {CallError, createInvalidFieldError} from '../../../domain/callError';
import {
  CALL_SCHEMAS,
  type CallInputs,
  type CallName,
  type CallOutputs,
} from '../../../domain/calls';
import type {ServerContext} from '../services/ServerServices';
import {requireStaff} from './access';
import {GRPC_ABORTED, hasErrorCode} from './errorCodes';
import {createReader} from './store';

/** The verified contents of the caller's ID token. */
export interface Caller {
  id: string;
  hasStaffClaim: boolean;
}

export interface CallerContext extends ServerContext {
  callerId: string;
}

type Handler<Name extends CallName, Context> = (
  context: Context,
  input: CallInputs[Name],
) => Promise<CallOutputs[Name]>;

/**
 * `staff` checks the claim and the profile's role before the handler runs.
 * `staffClaim` and `signedIn` check only the token: the handler calls
 * `requireStaff` or `requireMember` itself, along with its other reads.
 */
export type CallDefinition<Name extends CallName> =
  | {access: 'anyone'; handle: Handler<Name, ServerContext>}
  | {
      access: 'signedIn' | 'staffClaim' | 'staff';
      handle: Handler<Name, CallerContext>;
    };

const INPUT_SCHEMAS: {[Name in CallName]: Schema<CallInputs[Name]>} =
  CALL_SCHEMAS;

/** A nested key such as `toString` makes yup's type coercion throw. */
const dropPrototypeKeys = (data: unknown): unknown =>
  JSON.parse(
    JSON.stringify(data, (key, value: unknown) =>
      key in Object.prototype ? undefined : value,
    ),
  );

/** `rootField` is the field to name when `data` as a whole is invalid. */
export const validateInput = <Input>(
  schema: Schema<Input>,
  data: unknown,
  rootField = 'input',
): Input => {
  try {
    return schema.validateSync(dropPrototypeKeys(data));
  } catch (error) {
    throw ValidationError.isError(error)
      ? createInvalidFieldError(error.path || rootField, error.message)
      : error;
  }
};

const authorizeAndHandle = async <Name extends CallName>(
  context: ServerContext,
  definition: CallDefinition<Name>,
  caller: Caller | null,
  parseInput: () => CallInputs[Name],
): Promise<CallOutputs[Name]> => {
  if (definition.access === 'anyone') {
    return definition.handle(context, parseInput());
  }
  if (!caller) {
    throw new CallError('signed-out');
  }
  const lacksClaim = definition.access !== 'signedIn' && !caller.hasStaffClaim;
  // The profile read also tells a deleted user from a member without the role.
  if (definition.access === 'staff' || lacksClaim) {
    requireStaff(await createReader(context.db).get('users', caller.id));
  }
  if (lacksClaim) {
    throw new CallError('staff-only');
  }
  return definition.handle({...context, callerId: caller.id}, parseInput());
};

/** Checks access, validates `data` and runs the handler. */
export const runCall = async <Name extends CallName>(
  context: ServerContext,
  name: Name,
  definition: CallDefinition<Name>,
  request: {caller: Caller | null; data: unknown},
): Promise<CallOutputs[Name]> => {
  try {
    return await authorizeAndHandle(context, definition, request.caller, () =>
      validateInput(INPUT_SCHEMAS[name], request.data ?? {}),
    );
  } catch (error) {
    throw hasErrorCode(error, GRPC_ABORTED) ? new CallError('busy') : error;
  }
};
