/** What makes two spellings one property. */
import { createHash } from 'node:crypto';

/** @param {string} text */
const plain = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** @param {{ customerName: string, streetLine: string }} place */
export const spellingKey = ({ customerName, streetLine }) =>
  `${plain(customerName)}|${plain(streetLine.replace(/\bstreet\b/gi, 'st'))}`;

/** @param {string} key */
export const propertyIdFor = (key) =>
  createHash('sha256').update(key).digest('base64url').slice(0, 22);
