import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Puts a network between the app and `world.backend`, for each test of the file. It keeps all that
 * passes in `heard`. Set `answer` to a function of the response to stand in the server's way.
 */
export function withDetour(world) {
  const detour = {};
  const server = createServer(async (request, response) => {
    const { url, method, headers } = request;
    const body = await text(request);
    detour.heard.push({ url, headers, body });
    if (detour.answer) return detour.answer(response);
    return forward(world.backend.url + url, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    )
      .on('error', () => response.destroy())
      .end(body);
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => {
    Object.assign(detour, { heard: [], answer: null });
    process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}`;
  });
  afterEach(() => server.closeAllConnections());
  afterAll(() => server.close());
  return detour;
}
