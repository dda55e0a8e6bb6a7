import type { Fetch } from '@/services/api/client';
import type { paths } from '@/services/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;
type ReplyOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;
type BodyOf<Operation> = Operation extends { requestBody: infer Body } ? JsonOf<Body> : undefined;

/** Handlers by path and method, with the request and reply types of the OpenAPI file. */
export type FakeRoutes = {
  [Path in keyof paths]?: {
    [Name in Method]?: (request: {
      id: string;
      body: BodyOf<paths[Path][Name]>;
    }) => ReplyOf<paths[Path][Name]>;
  };
};

export class FakeRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`the fake API refused the request with ${code}`);
  }
}

function buildJsonResponse(body: unknown, status: number): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

function findHandler(routes: FakeRoutes, request: Request) {
  const { pathname } = new URL(request.url);
  for (const [path, handlers] of Object.entries(routes)) {
    const match = new RegExp(`^${path.replace('{id}', '([^/]+)')}$`).exec(pathname);
    const handle = handlers[request.method.toLowerCase() as Method];
    if (match && handle) {
      return (body: unknown) => (handle as (input: object) => unknown)({ id: match[1], body });
    }
  }
  throw new FakeRefusal(404, 'not_found');
}

export function createRouter(routes: FakeRoutes): Fetch {
  return async (request) => {
    try {
      const handle = findHandler(routes, request);
      const isJson = request.headers.get('Content-Type') === 'application/json';
      const reply = handle(isJson ? await request.json() : undefined);
      return reply === undefined
        ? new Response(null, { status: 204 })
        : buildJsonResponse(reply, 200);
    } catch (error) {
      if (!(error instanceof FakeRefusal)) throw error;
      return buildJsonResponse({ code: error.code, message: error.message }, error.status);
    }
  };
}
