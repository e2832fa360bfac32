// Speaks the callable protocol to the emulators, as a phone does.
import type {CallErrorDetails, CallErrorReason} from '../../domain/callError';
import type {CallName, CallOutputs} from '../../domain/calls';
import {TEST_PASSWORD} from '../logins';
import {getFunctionsUrl, getOrigin, type StackAddress} from '../stackSettings';

const REQUEST_TIMEOUT_MS = 45_000;

export interface CallResponse<Name extends CallName> {
  result?: CallOutputs[Name];
  error?: {
    status: string;
    message: string;
    details?: CallErrorDetails & {reason: CallErrorReason};
  };
}

interface SignInResponse {
  idToken: string;
  error?: {message: string};
}

const postJson = async <Body>(
  url: string,
  body: object,
  idToken?: string,
): Promise<Body> => {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && {Authorization: `Bearer ${idToken}`}),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return response.json();
};

/** Returns an ID token. `token` is a custom token. */
export const signIn = async (
  address: StackAddress,
  credentials: {email: string} | {token: string},
): Promise<string> => {
  const [method, body] =
    'token' in credentials
      ? ['signInWithCustomToken', {token: credentials.token}]
      : [
          'signInWithPassword',
          {email: credentials.email, password: TEST_PASSWORD},
        ];
  const origin = getOrigin(address, 'auth');
  const {idToken, error} = await postJson<SignInResponse>(
    `${origin}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo`,
    {...body, returnSecureToken: true},
  );
  if (error) {
    throw new Error(`${method} failed: ${error.message}`);
  }
  return idToken;
};

export const postCall = <Name extends CallName>(
  address: StackAddress,
  idToken: string | undefined,
  name: Name,
  data: unknown = {},
): Promise<CallResponse<Name>> =>
  postJson(`${getFunctionsUrl(address)}/${name}`, {data}, idToken);
