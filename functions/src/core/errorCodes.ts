// The status codes of Firestore's errors.
export const GRPC_NOT_FOUND = 5;
export const GRPC_FAILED_PRECONDITION = 9;
export const GRPC_ABORTED = 10;

export const hasErrorCode = (error: unknown, code: string | number): boolean =>
  typeof error === 'object' &&
  error !== null &&
  'code' in error &&
  error.code === code;
