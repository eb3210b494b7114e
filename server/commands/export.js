import { pipeline } from 'node:stream/promises';
import { exportRange } from '../forms/records.js';
import { visitsCsv } from '../reports/visitsCsv.js';
import { valid } from '../Refusal.js';
import { withDataFolder } from '../db/dataFolder.js';

/** @param {{ data: string, from: string, to: string }} options */
export async function exportVisits({ data, from, to }) {
  const range = valid(exportRange, { from, to });
  await withDataFolder(data, { create: false, readOnly: true }, (business) =>
    pipeline(visitsCsv(business, range), process.stdout).catch((error) => {
      // The reader, such as `head`, has had enough.
      if (error.code !== 'EPIPE') throw error;
    }),
  );
}
