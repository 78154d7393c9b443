import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema';
import { ApiError } from '../../utils/api/errors';
import type { Schemas } from '../../utils/api/types';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;
type SendRequest = (request: Request) => Promise<Response>;

async function fetchText(request: Request): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return { response, text: await response.text() };
  } catch (error) {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline', String(error));
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to a successful, fully downloaded response. Every failure becomes an ApiError. */
export async function sendRequest(request: Request): Promise<Response> {
  const { response, text } = await fetchText(request);
  const { status } = response;
  if (status === 204) return new Response(null, { status });

  // A proxy or a captive portal can answer with HTML, and with any status.
  if (!response.headers.get('Content-Type')?.includes('application/json')) {
    throw new ApiError('server_error', `Response with status ${status} is not JSON.`);
  }
  if (response.ok) return new Response(text, { status });

  const body = JSON.parse(text) as Partial<Schemas['Error']>;
  throw new ApiError(body.code ?? 'server_error', body.message ?? text, body.fields);
}

export function createApiClient(serverUrl: string, send: SendRequest = sendRequest): ApiClient {
  return createClient<paths>({ baseUrl: `${serverUrl}/api/v1`, fetch: send });
}

/** Returns the body of an ApiClient call. `sendRequest` has already thrown for any failure. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
