const UNITS = ['kB', 'MB', 'GB', 'TB'];

/** @param {number} bytes */
export function bytesInWords(bytes) {
  const power = Math.min(Math.max(Math.floor(Math.log10(bytes) / 3), 1), UNITS.length);
  const amount = bytes / 1000 ** power;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${UNITS[power - 1]}`;
}
