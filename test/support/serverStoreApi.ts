import { once } from 'node:events';
import { createServer } from 'node:http';

/** A loopback HTTP server that answers from a table of paths, and records each request. */
export async function startStoreServer(defaultResponse: { status: number; body: unknown }) {
  const responses = new Map();
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization });
    const { status, body } = responses.get(request.url) ?? defaultResponse;
    if (status === 0) return request.socket.destroy();
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    /** Status 0 drops the connection. */
    setResponse: (path, body, status = 200) => responses.set(path, { status, body }),
    reset() {
      responses.clear();
      requests.length = 0;
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
