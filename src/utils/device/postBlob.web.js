/**
 * Uses XMLHttpRequest because fetch reports no upload progress.
 * @param {Blob[]} blobs One for each of the upload's files.
 * @param {import('./contracts.js').Upload} upload
 * @returns {Promise<{ status: number, body: string }>}
 */
export function postBlob(blobs, { files, url, headers, fields, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    for (const [n, { field, name }] of files.entries()) form.append(field, blobs[n], name);

    const request = new XMLHttpRequest();
    const cancel = () => request.abort();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) onProgress(loaded / total);
    };
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('The server could not be reached.'));
    request.onabort = () => reject(new Error('The upload was stopped.'));
    request.onloadend = () => signal.removeEventListener('abort', cancel);
    signal.addEventListener('abort', cancel);
    request.send(form);
  });
}
