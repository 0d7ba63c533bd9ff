import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Takes Sentry's place on loopback and keeps every byte. A null status never answers. */
export async function startSentryStandIn(status = 200) {
  const received = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    received.push({ body, bytes: [request.url, ...request.rawHeaders, body].join('\n') });
    if (status) response.writeHead(status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    received,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
