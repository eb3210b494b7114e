import { once } from 'node:events';
import http from 'node:http';
import { fileURLToPath } from 'node:url';
import { build, transformWithOxc } from 'vite';

const HTML = '<!doctype html><body><script type="module" src="/page.js"></script>';

const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('Viewfinder.web.js') ? transformWithOxc(code, id, { lang: 'jsx' }) : null,
};

/** Builds page.web.js in memory and serves it on loopback. */
export async function servePage() {
  const { output } = await build({
    configFile: false,
    logLevel: 'error',
    plugins: [jsxInJs],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: ['.web.js', '.js'] },
    build: {
      write: false,
      rolldownOptions: { input: fileURLToPath(new URL('page.web.js', import.meta.url)) },
    },
  });
  const server = http.createServer(({ url }, response) => {
    const [type, body] =
      url === '/page.js' ? ['text/javascript', output[0].code] : ['text/html', HTML];
    response.writeHead(200, { 'content-type': `${type}; charset=utf-8` }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, server };
}
