import {onRequest, type HttpsFunction} from 'firebase-functions/https';
import type {ServerContext} from '../services/ServerServices';

export interface HttpResponse {
  status: number;
  contentType: string;
  cacheControl: string;
  body: string;
}

export type GetHandler = (
  context: ServerContext,
  query: Record<string, unknown>,
) => Promise<HttpResponse>;

const SECURITY_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

export const createGetEndpoint = (
  context: ServerContext,
  handle: GetHandler,
): HttpsFunction =>
  onRequest({invoker: 'public'}, async (request, response) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const {status, contentType, cacheControl, body} = await handle(
      context,
      request.query,
    );
    response
      .status(status)
      .set({...SECURITY_HEADERS, 'Cache-Control': cacheControl})
      .type(contentType)
      .send(body);
  });
