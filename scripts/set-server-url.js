// Writes the server's address into app.json, for a release build.
import { readFileSync, writeFileSync } from 'node:fs';

const file = new URL('../app.json', import.meta.url);
const address = process.argv[2] ?? '';
const url = URL.canParse(address) ? new URL(address) : null;

if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
  console.error(`error: Give an address such as https://crew.example.com, not "${address}".`);
  process.exit(1);
}

const settings = { ...JSON.parse(readFileSync(file, 'utf8')), serverUrl: url.origin };
writeFileSync(file, `${JSON.stringify(settings, null, 2)}\n`);
