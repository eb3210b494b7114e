import { nanoid } from 'nanoid';

/** @type {import('./contracts.js').Device['newId']} */
export const newId = () => nanoid();
