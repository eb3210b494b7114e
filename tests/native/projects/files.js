import fs from 'node:fs';
import { join } from 'node:path';

export const inProject = (...path) => join(__dirname, '../../..', ...path);
export const read = (...path) => fs.readFileSync(inProject(...path), 'utf8');

export const app = JSON.parse(read('app.json'));
export const manifest = JSON.parse(read('package.json'));
