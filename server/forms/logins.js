/** A person's name, and what they sign in with: an email, a phone number or a user name. */
import { z } from 'zod';

const PHONE_NUMBER = /^[+(]*\d[\d\s()./\p{Pd}]*$/u;
const PHONE_DIGITS = /^\d{7,15}$/;
const USER_NAME = /^(?=.*\p{L})[\p{L}\d._-]{2,64}$/u;

/**
 * The one spelling under which a sign-in is stored and looked up.
 * @param {string} typed
 */
export function loginKey(typed) {
  // Accents go, and so do the invisible marks that a number copied from Contacts carries.
  const text = typed
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .trim()
    .toLowerCase();
  if (!PHONE_NUMBER.test(text)) return text;
  // North Americans write a number with and without its leading 1.
  return text.replace(/\D/g, '').replace(/^1(?=\d{10}$)/, '');
}

/** @param {string} key */
const isLogin = (key) =>
  PHONE_DIGITS.test(key) || USER_NAME.test(key) || z.email().safeParse(key).success;

const loginSchema = z
  .string()
  .max(254, 'Use at most 254 characters')
  .transform(loginKey)
  .refine(isLogin, 'Use an email, a whole phone number, or a user name without spaces');

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Must not be empty')
  .max(100, 'Use at most 100 characters')
  .regex(/^\P{Cc}*$/u, 'Must be one line of text');

/** `email` is whatever they sign in with. */
export const identityForm = z.object({ name: nameSchema, email: loginSchema });
