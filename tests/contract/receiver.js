import { once } from 'node:events';
import http from 'node:http';

const ANY_ORIGIN = { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' };

/**
 * Runs `test` with a loopback server that records multipart posts. The path says how it answers:
 * with that status, as in `/500`; never, `/stall`; or by hanging up, `/drop`.
 */
export async function withReceiver(test) {
  const posts = [];
  const server = http.createServer(async (request, response) => {
    if (request.method === 'OPTIONS') return response.writeHead(204, ANY_ORIGIN).end();
    const body = await request.toArray().then(Buffer.concat, () => null);
    if (!body) return;
    const { headers, url } = request;
    posts.push({ headers, parts: [...(await new Response(body, { headers }).formData())] });
    if (url === '/stall') return;
    if (url === '/drop') return response.destroy();
    response.writeHead(Number(url.slice(1)), ANY_ORIGIN).end('{"said":"Olá 🌱"}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    await test({ url: `http://127.0.0.1:${server.address().port}`, posts });
  } finally {
    server.closeAllConnections();
    server.close();
  }
}
