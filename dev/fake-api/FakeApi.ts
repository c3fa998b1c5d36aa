import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { ErrorCode, ErrorResponse } from '../../src/services/generated/api';
import { buildDefaultRoutes, createFakeState } from './defaultRoutes';

/** A method and path, such as `GET /sites`. */
type Route = `${string} /${string}`;

/** Changes how one request is answered. */
interface Fault {
  delayMs?: number;
  /** Replaces the response without running the route. A string body is sent as it is. */
  response?: { status: number; body: ErrorResponse | string };
  /** Runs the route and then closes the connection without a response. */
  isResponseLost?: boolean;
}

export function buildErrorFault(status: number, code: ErrorCode, fields?: ErrorResponse['fields']) {
  return { response: { status, body: { code, message: code, fields } } };
}

/** An in-memory HTTP fake of the server. It stores and returns data, and applies no business rule. */
export class FakeApi {
  readonly state = createFakeState();
  readonly requests: { route: string; query: Record<string, string>; body: unknown }[] = [];
  private readonly routes = buildDefaultRoutes(this.state);
  private readonly faults = new Map<string, Fault[]>();
  private readonly server = createServer(
    (request, response) => void this.handleRequest(request, response).catch(() => response.destroy()),
  );

  /** Returns the base URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  setResponse(route: Route, body: unknown): void {
    this.routes[route] = () => body;
  }

  /** Each fault applies to one request, in order. */
  queueFaults(route: Route, ...faults: Fault[]): void {
    this.faults.set(route, [...(this.faults.get(route) ?? []), ...faults]);
  }

  clearFaults(): void {
    this.faults.clear();
  }

  listRequestBodies(route: Route): unknown[] {
    return this.requests.filter((request) => request.route === route).map((request) => request.body);
  }

  private runRoute(route: string, authorization: string | undefined, body: unknown) {
    const isAuthorized =
      route.startsWith('POST /auth/') ||
      this.state.validTokens.has(authorization?.replace('Bearer ', '') ?? '');
    if (!isAuthorized) return buildErrorFault(401, 'unauthorized').response;
    const handler = this.routes[route];
    return handler ? { status: 200, body: handler(body) } : buildErrorFault(404, 'not_found').response;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const route = `${request.method} ${url.pathname}`;
    const content = await text(request);
    const body: unknown =
      content && request.headers['content-type']?.includes('json') ? JSON.parse(content) : content;
    this.requests.push({ route, query: Object.fromEntries(url.searchParams), body });

    const fault = this.faults.get(route)?.shift();
    if (fault?.delayMs) await delay(fault.delayMs, undefined, { ref: false });
    const result = fault?.response ?? this.runRoute(route, request.headers.authorization, body);
    if (fault?.isResponseLost) response.destroy();
    else
      response
        .writeHead(result.status)
        .end(typeof result.body === 'string' ? result.body : JSON.stringify(result.body));
  }
}
