import BlobUtil from 'react-native-blob-util';

/**
 * @param {(name: string) => string} pathOf
 * @param {import('./contracts.js').Upload} upload
 */
export async function postFile(pathOf, { files, url, headers, fields, signal, onProgress }) {
  // Android would send an empty part in place of a missing file.
  const found = await Promise.all(files.map(({ name }) => BlobUtil.fs.exists(pathOf(name))));
  if (found.includes(false)) throw new Error('The photo is no longer on this device.');
  if (signal.aborted) throw new Error('The upload was stopped.');

  const request = BlobUtil.fetch('POST', url, headers, [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    ...files.map(({ field, name }) => ({
      name: field,
      filename: name,
      type: 'image/jpeg',
      data: BlobUtil.wrap(pathOf(name)),
    })),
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
