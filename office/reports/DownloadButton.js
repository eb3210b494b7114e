import { useMutation } from '@tanstack/react-query';
import { API } from '../api/request.js';
import { tell, tellFailure } from '../parts/Message.js';
import { saveFile } from './saveFile.js';

const TIMEOUT_MS = 300_000;

/**
 * Saves the file only once all of it is here, so that half a week is never billed as the whole.
 * @param {string} path
 */
async function download(path) {
  const cutOff = () => Promise.reject(new Error('The file did not arrive whole. Try again.'));
  const response = await fetch(API + path, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    cutOff,
  );
  if (!response.ok) throw new Error((await response.json().catch(cutOff)).error.message);
  const [, name] = response.headers.get('content-disposition')?.split('"') ?? [];
  saveFile(new File([await response.blob().catch(cutOff)], name));
  return name;
}

/** @param {{ path: string, main?: boolean, children: import('react').ReactNode }} props */
export function DownloadButton({ path, main, children }) {
  const { mutate, isPending } = useMutation({
    mutationFn: download,
    onSuccess: (name) => tell(`Downloaded ${name}.`),
    onError: tellFailure,
  });
  return (
    <button
      className={main ? 'next' : undefined}
      aria-busy={isPending}
      onClick={() => isPending || mutate(path)}
    >
      {children}
    </button>
  );
}
