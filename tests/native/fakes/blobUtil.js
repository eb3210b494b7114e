// After ReactNativeBlobUtil{,FS,ReqBuilder,Request}.mm and ReactNativeBlobUtil{FS,Body,Req}.java.
import fs from 'node:fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import { disk } from './disk.js';
import { exchange } from './network.js';
import { eventSource } from './system.js';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';
const BOUNDARY = 'ReactNativeBlobUtil-boundary';
const android = Platform.OS === 'android';
const aborters = new Map();
const reportingProgress = new Map();

/** Android strips file://. iOS takes it as part of the path, and so finds nothing. */
const resolve = (path) => (android ? path.replace('file://', '') : path);
const errorWithCode = (code, message) => Object.assign(new Error(message), { code });

function fileContent(data) {
  const path = resolve(data.slice(FILE_PREFIX.length));
  if (fs.existsSync(path)) return fs.readFileSync(path);
  if (android) return Buffer.alloc(0);
  throw new Error('ReactNativeBlobUtil.fetchBlobForm failed to create request body');
}

function encodePart({ name, filename, type = 'text/plain', data }) {
  if (typeof data !== 'string') throw new Error(`The data of "${name}" is not a string.`);
  const disposition = `form-data; name="${name}"${filename ? `; filename="${filename}"` : ''}`;
  const head = `--${BOUNDARY}\r\nContent-Disposition: ${disposition}\r\nContent-Type: ${type}`;
  return [`${head}\r\n\r\n`, filename ? fileContent(data) : data, '\r\n'];
}

async function postForm(taskId, method, url, headers, form) {
  const pieces = [...form.flatMap(encodePart), `--${BOUNDARY}--\r\n`];
  const body = Buffer.concat(pieces.map((piece) => Buffer.from(piece)));
  aborters.set(taskId, new AbortController());
  return exchange({
    method,
    url,
    headers: { ...headers, 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
    body,
    signal: aborters.get(taskId).signal,
    onSent(written) {
      const report = reportingProgress.get(taskId);
      // Once an interval, and always at the end.
      if (!report || (Date.now() - report.last <= report.interval && written < body.length)) return;
      report.last = Date.now();
      const progress = { taskId, written, total: body.length };
      DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', progress);
    },
  });
}

export const blobUtilModule = {
  ...eventSource,

  // The library keeps this object, so getters let a test move the folders under it.
  getConstants: () => ({
    get DocumentDir() {
      return disk.documents;
    },
    get CacheDir() {
      return disk.cache;
    },
  }),

  exists(path, callback) {
    const stats = fs.statSync(resolve(path), { throwIfNoEntry: false });
    callback(Boolean(stats), Boolean(stats?.isDirectory()));
  },

  // Copied, because an array from Node is not an Array inside Jest.
  ls: async (path) => [...fs.readdirSync(resolve(path))],

  async mkdir(path) {
    if (fs.existsSync(resolve(path))) throw errorWithCode('EEXIST', `'${path}' already exists`);
    fs.mkdirSync(resolve(path), { recursive: true });
    return true;
  },

  mv(path, destination, callback) {
    if (!android && fs.existsSync(destination)) return callback('An item with that name exists.');
    fs.rename(resolve(path), resolve(destination), (error) => callback(error?.message));
  },

  unlink(path, callback) {
    if (android && !fs.existsSync(resolve(path))) return callback(`Failed to delete '${path}'`);
    fs.rmSync(resolve(path), { recursive: true, force: true });
    callback(null);
  },

  async excludeFromBackupKey(url) {
    const path = url.replace('file://', '');
    if (android || !fs.existsSync(path)) throw errorWithCode('EUNSPECIFIED', 'Not excluded');
    disk.excludedFromBackup.add(path);
  },

  /** Any HTTP status is a success. A failure is a message, with no code. */
  fetchBlobForm(_options, taskId, method, url, headers, form, callback) {
    postForm(taskId, method, url, headers, form).then(
      ({ status, headers: replyHeaders, body }) => {
        const state = { taskId, state: '2', status, headers: replyHeaders, respType: 'json' };
        DeviceEventEmitter.emit('ReactNativeBlobUtilState', state);
        // On Android, that event is the only word of the status.
        callback(null, 'utf8', body.toString(), android ? undefined : { status });
      },
      (error) => callback(error.message),
    );
  },

  // The library warns at import unless this exists.
  fetchBlob() {
    throw new Error('Only multipart requests are faked.');
  },

  enableUploadProgressReport: (taskId, interval) =>
    reportingProgress.set(taskId, { interval, last: 0 }),

  cancelRequest: (taskId) => aborters.get(taskId)?.abort(),
};
