import { once } from 'node:events';
import http from 'node:http';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import appConfig from '../../vite.config.js';

const HTML = '<!doctype html><body><script type="module" src="/page.js"></script>';

/** Builds page.web.js in memory, as the app is built, and serves it on loopback. */
export async function servePage() {
  const { output } = await build({
    ...appConfig,
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      rolldownOptions: { input: fileURLToPath(new URL('page.web.js', import.meta.url)) },
    },
  });
  const server = http.createServer(({ url }, response) => {
    const script =
      url === '/page.js' ? output[0] : output.find((file) => url === `/${file.fileName}`);
    const [type, body] = script
      ? ['text/javascript', script.code ?? script.source]
      : ['text/html', HTML];
    response.writeHead(200, { 'content-type': `${type}; charset=utf-8` }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, server };
}
