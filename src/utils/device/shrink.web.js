/** @import { Jpeg } from './shrinkWorker.web.js' */

function startWorker() {
  const started = new Worker(new URL('./shrinkWorker.web.js', import.meta.url), { type: 'module' });
  // Its file did not load, so the next photo starts another.
  started.addEventListener('error', () => (worker = null));
  return started;
}

/**
 * It starts with the app, because the first photo may be taken without signal.
 * @type {Worker | null}
 */
let worker = startWorker();

/**
 * Encodes a frame of the camera as a photo and its thumbnail. The frame is used up, since copying
 * it to the worker would take as long as encoding it.
 * @param {ImageBitmap} frame
 * @returns {Promise<{ photo: Jpeg, thumbnail: Jpeg }>}
 */
export function shrink(frame) {
  return new Promise((resolve, reject) => {
    worker ??= startWorker();
    worker.onerror = () => reject(new Error('The photo worker did not load.'));
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => {
      port1.close();
      if (data.failure) reject(new Error(data.failure));
      else resolve(data);
    };
    worker.postMessage(frame, [port2, frame]);
  });
}
