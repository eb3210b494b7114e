/** What the app needs from a device. A module and its `.web.js` twin keep the same contract. */

/**
 * Unencrypted string storage. A batch is written whole or not at all; a failed write rejects.
 * @typedef {object} Storage
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(entries: Record<string, string>) => Promise<void>} setMany
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/**
 * One secret string. A failed read or write rejects.
 * @typedef {object} Secrets
 * @property {() => Promise<string | null>} read
 * @property {(secret: string) => Promise<void>} write
 * @property {() => Promise<void>} clear
 */

/**
 * A multipart POST of text fields, followed by stored files.
 * @typedef {object} Upload
 * @property {{ field: string, name: string }[]} files
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {Record<string, string>} fields
 * @property {AbortSignal} signal
 * @property {(sentFraction: number) => void} onProgress
 */

/** @typedef {any} Capture A viewfinder's picture: a file's path on a phone, a bitmap in a browser. */

/**
 * One user's photo files, known by name because their folder can move in an update.
 * @typedef {object} PhotoFiles
 * @property {(capture: Capture, names: { photo: string, thumbnail: string },
 *   options?: { willRetry?: boolean }) => Promise<{ size: number, width: number, height: number }>} save
 *   Stores a viewfinder capture as two JPEGs without metadata, releases the capture, and describes
 *   the larger file. Rejects unless both files are whole. With `willRetry`, a failure keeps the
 *   capture, and the caller must save it again.
 * @property {() => Promise<string[]>} list
 * @property {(name: string) => Promise<void>} remove A missing file is no error.
 * @property {(name: string) => Promise<string | null>} uri For an Image; null for a missing file.
 * @property {(upload: Upload) => Promise<{ status: number, body: string }>} upload
 *   Resolves for every HTTP status. Rejects without a reply, on abort, and for a missing file.
 */

/** @typedef {{ lat: number | null, lng: number | null, addressLine: string, positionFound: boolean }} Destination */

/**
 * @typedef {object} Device
 * @property {string} serverUrl An origin, with no slash at its end.
 * @property {string} appVersion
 * @property {Storage} storage
 * @property {Secrets} secrets
 * @property {(userId: string) => PhotoFiles} photoFilesOf
 * @property {() => string} newId
 * @property {(onChange: (connected: boolean) => void) => () => void} watchNetwork
 * @property {() => boolean} isInFront
 * @property {(onChange: (inFront: boolean) => void) => () => void} watchForeground
 * @property {() => void} signalSuccess The haptic cue; never throws.
 * @property {(destination: Destination) => Promise<void>} openDirections
 * @property {() => Promise<void>} openSettings Rejects, with words for the user, where it cannot.
 * @property {number} textScale The text size setting, where the platform does not apply it itself.
 */

export {};
