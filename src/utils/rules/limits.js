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

export const SHEET_MAX_BYTES = 10 * 1024 * 1024;
export const SHEET_MAX_ROWS = 50_000;
