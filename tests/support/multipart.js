import { randomUUID } from 'node:crypto';

/** An upload as the phone's library frames it: the fields, then each `[field, bytes]` file. */
export function multipart(fields, files) {
  const boundary = randomUUID();
  const part = (disposition, content) => [
    Buffer.from(`--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`),
    Buffer.from(content),
    Buffer.from('\r\n'),
  ];
  const payload = Buffer.concat([
    ...Object.entries(fields).flatMap(([name, value]) => part(`name="${name}"`, value)),
    ...files.flatMap(([name, bytes]) => part(`name="${name}"; filename="photo.jpg"`, bytes)),
    Buffer.from(`--${boundary}--\r\n`),
  ]);
  return { type: `multipart/form-data; boundary=${boundary}`, payload };
}
