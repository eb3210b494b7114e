/** Names a photo's two files, and decides when each may go. */

/** @param {string} id */
export const fileNamesOf = (id) => ({ photo: `${id}.jpg`, thumbnail: `${id}.thumb.jpg` });

/**
 * @param {import('./delivery.js').Tools} tools
 * @param {import('./outbox.js').Outbox} outbox
 * @param {string} userId
 */
export function createPhotoStore({ files, copies }, outbox, userId) {
  /**
   * Photos that have files but no outbox entry yet.
   * @type {Set<string>}
   */
  const arriving = new Set();

  /**
   * @param {string} name
   * @param {Set<string>} cachedIds
   * @param {Set<string>} keptIds
   */
  function isNeeded(name, cachedIds, keptIds) {
    const [id] = name.split('.');
    if (arriving.has(id) || outbox.unreadableIds.has(id)) return true;
    const entry = outbox.get(id);
    if (name === fileNamesOf(id).thumbnail) return entry !== undefined || cachedIds.has(id);
    return entry ? entry.state !== 'discarded' : keptIds.has(id);
  }

  return {
    /**
     * Shields a new photo's files from `sweep` until `task` has saved them and queued the photo.
     * @param {string} id
     * @param {(save: (capture: string) => ReturnType<typeof files.save>) => Promise<string>} task
     */
    async whileArriving(id, task) {
      arriving.add(id);
      try {
        return await task((capture) =>
          copies.withRoom((isLastTry) =>
            files.save(capture, fileNamesOf(id), { willRetry: !isLastTry }),
          ),
        );
      } finally {
        arriving.delete(id);
      }
    },

    /**
     * Frees a discarded photo's space; `sweep` makes up for a failure.
     * @param {string} id
     */
    release: (id) => files.remove(fileNamesOf(id).photo).catch(() => {}),

    /**
     * Removes what a crash, a failed save or a past day left.
     * @param {() => Set<string>} cachedIds
     */
    async sweep(cachedIds) {
      const names = await files.list();
      const kept = new Set((await copies.of(userId)).map(({ id }) => id));
      const cached = cachedIds();
      const unneeded = names.filter((name) => !isNeeded(name, cached, kept));
      for (const name of unneeded) await files.remove(name);
    },

    /** @param {string} id */
    photoUri: (id) => files.uri(fileNamesOf(id).photo),

    /** @param {string} id */
    thumbnailUri: (id) => files.uri(fileNamesOf(id).thumbnail),
  };
}

/** @typedef {ReturnType<typeof createPhotoStore>} PhotoStore */
