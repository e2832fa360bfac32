import {createAuthApi, type AuthApi} from './auth';
import type {Backend} from './backend';
import {createCallsApi, type CallsApi} from './calls';
import {createProfileApi, type ProfileApi} from './profile';
import {createReadsApi, type ReadsApi} from './reads';

export type Api = AuthApi & CallsApi & ProfileApi & ReadsApi;

export const createApi = (backend: Backend): Api => ({
  ...createAuthApi(backend),
  ...createCallsApi(backend),
  ...createProfileApi(backend),
  ...createReadsApi(backend),
});
