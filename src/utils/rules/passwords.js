/** The rules for choosing a password, for the forms and the server. Messages are problem codes. */
import { z } from 'zod';

export const PASSWORD_MIN_CHARACTERS = 8;
const PASSWORD_MAX_CHARACTERS = 1024;

const newPassword = z
  .string()
  .min(PASSWORD_MIN_CHARACTERS, 'passwordTooShort')
  .max(PASSWORD_MAX_CHARACTERS, 'tooLong');

export const choosePasswordForm = z.object({ password: newPassword });

export const changePasswordForm = z.object({
  currentPassword: z
    .string()
    .min(1, 'passwordMissing')
    .max(PASSWORD_MAX_CHARACTERS, 'currentPasswordWrong'),
  password: newPassword,
});

/** Whom an invitation is for, and where it leads once the password is chosen. */
export const inviteeSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  crewName: z.string().nullable(),
  isAdmin: z.boolean(),
});

/** @typedef {z.infer<typeof inviteeSchema>} Invitee */
