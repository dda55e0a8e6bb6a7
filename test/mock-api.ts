import type { Fetch } from '@/services/api/client';

export interface RecordedRequest {
  /** The method and path, such as `GET /classes`. */
  route: string;
  query: URLSearchParams;
  body: unknown;
}

type Reply = object | null;
export type MockRoutes = Record<
  string,
  Reply | ((request: RecordedRequest) => Reply | Promise<Reply>)
>;

export function buildErrorReply(status: number, code: string, details: object = {}): Response {
  return Response.json({ code, message: `server message for ${code}`, ...details }, { status });
}

/** Answers each route with its JSON body, its Response, or 204 for null. Other routes get 404. */
export function createMockApi(routes: MockRoutes = {}) {
  const requests: RecordedRequest[] = [];

  const fetch: Fetch = async (request) => {
    const { pathname, searchParams } = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recorded = {
      route: `${request.method} ${pathname}`,
      query: searchParams,
      body: isJson ? await request.json() : undefined,
    };
    requests.push(recorded);

    const handler = routes[recorded.route];
    const reply: Reply | undefined =
      typeof handler === 'function' ? await handler(recorded) : handler;
    if (reply === undefined) return buildErrorReply(404, 'not_found');
    if (reply === null) return new Response(null, { status: 204 });
    return reply instanceof Response ? reply.clone() : Response.json(reply);
  };

  return { fetch, requests };
}
