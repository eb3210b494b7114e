export const UNDO_MS = 10_000;
export const WEEK_DAYS = 7;

export const PHOTOS_PER_PHASE = 10;
export const PHOTO_LONG_EDGE_PX = 1920;
export const THUMBNAIL_LONG_EDGE_PX = 320;
/** On a scale of 0 to 100. */
export const PHOTO_QUALITY = 80;
export const PHOTO_MAX_BYTES = 10 * 1024 * 1024;

export const TEXT_MAX_CHARACTERS = 500;
export const RECORDS_PER_REQUEST = 500;

export const PREVIEWS_PER_REQUEST = 50;
/** Under nginx's 60 s, after which it answers 504. */
export const POLL_HOLD_MS = 50_000;
/** Rises when a server can no longer serve the phones before it. 0.1.0, which sends none, is 1. */
export const WIRE_VERSION = 2;

/** How long, and in how much space, a phone keeps confirmed work that a backup lacks. */
export const COPIES_KEPT_MS = 14 * 86_400_000;
/** For photos. It leaves room within 500 MB for the records. */
export const COPIES_MAX_BYTES = 490_000_000;
