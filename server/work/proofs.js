/**
 * A proof is the server's signed word that it showed a stop, or a crewmate, to this person in this
 * role, crew and day. Each tap carries one. Backups hold the key, so a restored server can believe
 * what it no longer remembers, without taking a phone's word for it.
 */
import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { ROLES } from '../../src/utils/rules/snapshot.js';
import { lastRestore } from '../db/backups.js';

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 */

const SIGNATURE_CHARACTERS = 22;
const partsSchema = z.tuple([z.enum(ROLES), z.string(), z.iso.date(), z.string(), z.string()]);

/** @param {Business} business */
const restoreMark = (business) => lastRestore(business)?.id.slice(0, 8) ?? '';

/**
 * @param {Business} business
 * @returns {(parts: string[]) => string}
 */
function signer({ db }) {
  const [{ secret }] = db.all('SELECT secret FROM proof_key');
  return (parts) =>
    createHmac('sha256', secret)
      .update(JSON.stringify(parts))
      .digest('base64url')
      .slice(0, SIGNATURE_CHARACTERS);
}

/**
 * @param {Business} business
 * @param {User} user
 * @returns {(subjectId: string, date: string) => string}
 */
export function proofsFor(business, user) {
  const [sign, mark] = [signer(business), restoreMark(business)];
  return (subjectId, date) => {
    const claims = [user.role, user.crewId ?? '', date, mark];
    return [...claims, sign([user.id, subjectId, ...claims])].join('.');
  };
}

/**
 * @param {Business} business
 * @param {User} user
 * @param {string} subjectId
 * @param {string} [proof]
 */
export function readProof(business, user, subjectId, proof) {
  const parts = partsSchema.safeParse(proof?.split('.')).data;
  if (!parts) return null;
  const [role, crewId, date, mark, signature] = parts;
  const isGenuine = signature === signer(business)([user.id, subjectId, role, crewId, date, mark]);
  return { role, crewId, date, isGenuine, isBeforeRestore: mark !== restoreMark(business) };
}
