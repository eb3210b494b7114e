import { randomUUID } from 'node:crypto';

/** An upload as the phone's library frames it: the fields, then the file. */
export function multipart(fields, bytes) {
  const boundary = randomUUID();
  const part = (disposition) =>
    `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  const text = Object.entries(fields).map(
    ([name, value]) => `${part(`name="${name}"`)}${value}\r\n`,
  );
  const head = text.join('') + part('name="photo"; filename="photo.jpg"');
  return {
    type: `multipart/form-data; boundary=${boundary}`,
    payload: Buffer.concat([Buffer.from(head), bytes, Buffer.from(`\r\n--${boundary}--\r\n`)]),
  };
}
