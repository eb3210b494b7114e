// Gradle and Xcode run this before a release build. The "error:" prefix makes Xcode show the line.
import { readFileSync } from 'node:fs';

const { serverUrl } = JSON.parse(readFileSync(new URL('../app.json', import.meta.url), 'utf8'));

if (!URL.canParse(serverUrl) || !serverUrl.startsWith('https://')) {
  console.error(`error: A release needs an https:// serverUrl in app.json, not "${serverUrl}".`);
  process.exit(1);
}
