import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let container;
let writesLeft;

const newContainer = () => fs.mkdtempSync(join(tmpdir(), 'phone-'));

/** The app's folders, as real temporary files. */
export const disk = {
  /** Paths that iOS was told to leave out of backups. */
  excludedFromBackup: new Set(),

  get documents() {
    return join(container, 'Documents');
  },

  get cache() {
    return join(container, 'Caches');
  },

  filesIn: (folder) =>
    fs
      .readdirSync(folder, { recursive: true })
      .map((name) => join(folder, name))
      .filter((path) => fs.statSync(path).isFile()),

  fill({ afterWrites = 0 } = {}) {
    writesLeft = afterWrites;
  },

  free() {
    writesLeft = Infinity;
  },

  /** For the other fakes: whether there is room for one more write. */
  takeSpace: () => writesLeft-- > 0,

  /** What either system may do when it runs short of space. */
  purgeCache: () => disk.filesIn(disk.cache).forEach((path) => fs.rmSync(path)),

  /** What iOS does when the app is updated. */
  moveContainer() {
    const moved = newContainer();
    fs.cpSync(container, moved, { recursive: true });
    disk.erase();
    container = moved;
  },

  erase() {
    if (container) fs.rmSync(container, { recursive: true, force: true });
  },

  reset() {
    disk.erase();
    disk.free();
    disk.excludedFromBackup.clear();
    container = newContainer();
    fs.mkdirSync(disk.documents);
    fs.mkdirSync(disk.cache);
  },
};
