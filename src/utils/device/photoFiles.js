import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { PHOTO_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX } from '../rules/limits.js';
import { postFile } from './postFile.js';
import { shrink } from './shrink.js';

// Paths stay bare: on iOS, blob-util neither uploads nor deletes a file:// address.
const { fs } = BlobUtil;

/** @param {string} folder */
async function prepareFolder(folder) {
  await fs.mkdir(folder).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
  });
  // Android's manifest keeps all of the app's data out of backups.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder);
}

/** @param {string} path */
async function removeFile(path) {
  if (await fs.exists(path)) await fs.unlink(path);
}

/**
 * Makes the file elsewhere and then moves it, so that `path` is whole or absent.
 * @param {string} source
 * @param {number} longEdge
 * @param {string} path
 */
async function shrinkTo(source, longEdge, path) {
  const { path: draft, size, width, height } = await shrink(source, longEdge);
  await fs.mv(draft, path);
  return { size, width, height };
}

/** @type {import('./contracts.js').Device['photoFilesOf']} */
export function photoFilesOf(userId) {
  const folder = `${fs.dirs.DocumentDir}/photos/${userId}`;
  /** @param {string} name */
  const pathOf = (name) => `${folder}/${name}`;

  return {
    async save(capture, names, { willRetry = false } = {}) {
      const photo = pathOf(names.photo);
      let leftovers = [capture];
      try {
        await prepareFolder(folder);
        const saved = await shrinkTo(capture, PHOTO_LONG_EDGE_PX, photo);
        await shrinkTo(photo, THUMBNAIL_LONG_EDGE_PX, pathOf(names.thumbnail));
        return saved;
      } catch (error) {
        leftovers = willRetry ? [photo] : [capture, photo];
        throw error;
      } finally {
        // A file that will not go must neither undo a save nor hide why one failed.
        await Promise.allSettled(leftovers.map(removeFile));
      }
    },

    list: async () => ((await fs.exists(folder)) ? fs.ls(folder) : []),

    remove: (name) => removeFile(pathOf(name)),

    uri: async (name) => ((await fs.exists(pathOf(name))) ? `file://${pathOf(name)}` : null),

    upload: (upload) => postFile(pathOf, upload),
  };
}
