import BlobUtil from 'react-native-blob-util';

/**
 * @param {string} path
 * @param {import('./contracts.js').Upload} upload
 */
export async function postFile(path, { fileName, url, headers, fields, signal, onProgress }) {
  // Android would send an empty part in place of a missing file.
  if (!(await BlobUtil.fs.exists(path))) throw new Error('The photo is no longer on this device.');
  if (signal.aborted) throw new Error('The upload was stopped.');

  const request = BlobUtil.fetch('POST', url, headers, [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    { name: 'photo', filename: fileName, type: 'image/jpeg', data: BlobUtil.wrap(path) },
  ]);
  request.uploadProgress((sent, total) => {
    if (total > 0) onProgress(sent / total);
  });
  const cancel = () => request.cancel();
  signal.addEventListener('abort', cancel);
  try {
    const response = await request;
    return { status: response.info().status, body: String(await response.text()) };
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}
