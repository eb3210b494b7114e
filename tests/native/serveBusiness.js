// Run by Node itself, since Jest cannot load the server. It stops when its input closes.
import { ROWS, startServer } from '../support/business.js';

const cleanUps = [];
const env = JSON.parse(process.argv[2]);
const rows = [{ ...ROWS[0], Phone: '(512) 555-0100' }, ...ROWS.slice(1)];
const { origin } = await startServer(
  { after: (cleanUp) => cleanUps.unshift(cleanUp) },
  { env, rows },
);
console.log(origin);

process.stdin.resume().on('end', async () => {
  for (const cleanUp of cleanUps) await cleanUp();
});
