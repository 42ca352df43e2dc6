import { type AxiosAdapter, AxiosError } from 'axios';
import type { ErrorResponse } from '../../src/data/api/generated';

interface RecordedRequest<Body = unknown> {
  /** The method and the path after `/api/v1`, such as `GET /user`. */
  route: string;
  query: Record<string, unknown>;
  body: Body;
}

export class ErrorReply implements ErrorResponse {
  readonly message = 'Error returned by the in-memory server';

  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: ErrorResponse['details'] = {},
  ) {}
}

/** Makes a request fail as if the server were unreachable. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

type Reply<Result> = Result | ErrorReply | typeof NO_RESPONSE;
type RouteHandler<Result, Body> = (
  request: RecordedRequest<Body>,
) => Reply<Result> | Promise<Reply<Result>>;

/** Answers the app's requests from handlers that tests register. It holds no server logic. */
export class InMemoryServer {
  isReachable = true;
  private readonly requests: RecordedRequest[] = [];
  private readonly handlers = new Map<string, RouteHandler<unknown, never>>();

  on<Result, Body = unknown>(route: string, handler: RouteHandler<Result, Body>): void {
    this.handlers.set(route, handler);
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const reply = await this.handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url?.replace('/api/v1', '')}`,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    if (reply === NO_RESPONSE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { config, data: reply, headers: {}, status: 200, statusText: '' };
    if (reply instanceof ErrorReply) {
      throw new AxiosError(reply.message, undefined, config, null, {
        ...response,
        status: reply.status,
      });
    }
    return response;
  };

  private handleRequest(request: RecordedRequest): unknown {
    if (!this.isReachable) {
      return NO_RESPONSE;
    }
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    return handler ? handler(request as RecordedRequest<never>) : new ErrorReply(404, 'not_found');
  }
}
