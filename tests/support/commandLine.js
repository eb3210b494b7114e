import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { until } from './until.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

export const runCommand = (args, input = '') =>
  spawnSync(process.execPath, [CLI, ...args], { input, encoding: 'utf8', maxBuffer: Infinity });

/** Starts `demo` or `serve` as a process of its own, and waits until it listens. */
export async function startCommand(t, args, { port = 0, env } = {}) {
  const child = spawn(process.execPath, [CLI, ...args, '--port', port], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = (signal) => (child.kill(signal), exited);
  t.after(() => stop('SIGKILL'));
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  await until(() => output.includes('Office:'));
  const [, origin] = output.match(/App: +(\S+)\//);
  return { origin, port: Number(new URL(origin).port), pid: child.pid, stop, output: () => output };
}
