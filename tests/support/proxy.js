/** A real Caddy on loopback, with TLS and HTTP/2. It asks no authority and trusts nothing new. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { generate } from 'selfsigned';
import { freePort, programPath } from '../browser/support/programs.js';
import { scratchDir } from './business.js';
import { until } from './until.js';

/** Gives the server with the proxy's address as its origin. */
export async function behindCaddy(t, server) {
  const dir = scratchDir(t);
  const origin = `https://127.0.0.1:${await freePort()}`;
  const pems = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  writeFileSync(path.join(dir, 'cert.pem'), pems.cert);
  writeFileSync(path.join(dir, 'key.pem'), pems.private);
  writeFileSync(
    path.join(dir, 'Caddyfile'),
    `{
      admin off
      auto_https off
      servers {
        protocols h1 h2
      }
    }
    ${origin} {
      bind 127.0.0.1
      tls cert.pem key.pem
      reverse_proxy ${new URL(server.origin).host}
    }`,
  );

  const caddy = spawn(programPath('caddy'), ['run', '--config', 'Caddyfile'], {
    cwd: dir,
    env: { HOME: dir, XDG_CONFIG_HOME: dir, XDG_DATA_HOME: dir },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(caddy, 'exit');
  t.after(() => (caddy.kill('SIGKILL'), exited));
  let log = '';
  caddy.stderr.on('data', (text) => (log += text));
  await until(() => {
    if (caddy.exitCode !== null) throw new Error(`Caddy did not start:\n${log}`);
    return log.includes('serving initial configuration');
  });
  return { ...server, origin };
}
