import type { paths } from '../../src/state/api/schema';
import type { Schemas } from '../../src/utils/api/types';

export const SERVER_URL = 'https://chocks.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : void;
type RequestBody<Operation> = Operation extends { requestBody: infer Body } ? JsonOf<Body> : never;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

type Handler<Operation> = (request: {
  body: RequestBody<Operation>;
  /** Path and query parameters. */
  params: Record<string, string>;
  accessToken: string | undefined;
}) => ResponseBody<Operation> | Promise<ResponseBody<Operation>>;

/** A handler throws it to send an error response. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

/** Answers `fetch` from handlers that are typed by the OpenAPI schema. */
export class InMemoryServer {
  /** Each request that arrived, as `GET /account`. */
  readonly requestLog: string[] = [];
  /** Runs around every request. Replace it to drop, delay or rewrite traffic. */
  interceptRequest = (sendRequest: () => Promise<Response>, _request: Request) => sendRequest();
  private readonly routes = [];

  constructor() {
    globalThis.fetch = (request) =>
      this.interceptRequest(() => this.handleRequest(request), request);
  }

  /** A later handler for the same route replaces an earlier one. */
  addRoute<Path extends keyof paths, Name extends Method>(
    method: Name,
    path: Path,
    handler: Handler<paths[Path][Name]>,
  ) {
    const pattern = new RegExp(`^${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method: method.toUpperCase(), pattern, handler });
  }

  setOffline(isOffline: boolean) {
    this.interceptRequest = (sendRequest) =>
      isOffline ? Promise.reject(new TypeError('Network request failed')) : sendRequest();
  }

  /** Runs `action` after the next request with `method` has been handled. */
  runBeforeNextResponse(method: string, action: () => unknown) {
    this.interceptRequest = async (sendRequest, request) => {
      const response = await sendRequest();
      if (request.method !== method) return response;
      this.setOffline(false);
      await action();
      return response;
    };
  }

  private async handleRequest(request: Request) {
    const url = new URL(request.url);
    const path = url.pathname.replace('/api/v1', '');
    this.requestLog.push(`${request.method} ${path}`);
    try {
      const route = this.routes.find(
        ({ method, pattern }) => method === request.method && pattern.test(path),
      );
      if (!route) throw new HttpError(404, 'not_found');
      const hasJson = request.headers.get('Content-Type') === 'application/json';
      const body = await route.handler({
        body: hasJson ? await request.json() : undefined,
        params: { ...Object.fromEntries(url.searchParams), ...route.pattern.exec(path).groups },
        accessToken: request.headers.get('Authorization')?.replace('Bearer ', ''),
      });
      return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const body: Schemas['Error'] = { code: error.code, message: error.code, fields: {} };
      return Response.json(body, { status: error.status });
    }
  }
}
