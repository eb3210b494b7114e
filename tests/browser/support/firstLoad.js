import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

async function download(origin, name) {
  const request = get(`${origin}/${name}`, { headers: { 'accept-encoding': 'gzip' } });
  const [response] = await once(request, 'response');
  if (response.statusCode !== 200) throw new Error(`${name} answered ${response.statusCode}.`);
  const { headers } = response;
  const sent = await buffer(response);
  const text = String(headers['content-encoding'] ? gunzipSync(sent) : sent);
  return { name, headers, text, bytes: sent.length };
}

/** Every file of a first visit as it goes over the wire: the page's own, and all that the worker keeps. */
export async function firstLoad({ origin }) {
  const [page, worker] = await Promise.all(['index.html', 'sw.js'].map((n) => download(origin, n)));
  const named = [
    ...page.text.matchAll(/(?:src|href)="\/(.+?)"/g),
    ...worker.text.matchAll(/url:"(.+?)"/g),
  ];
  const others = new Set(named.map(([, name]) => name).filter((name) => name !== page.name));
  return [page, worker, ...(await Promise.all([...others].map((name) => download(origin, name))))];
}
