import * as z from 'zod';
import { MAX_ACCOUNT_NAME_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { limitLength } from './textLength';

/** The `ownerId` of the records that were entered without an account. No Firebase uid is this short. */
export const GUEST_OWNER_ID = 'guest';

// One @, then at least two labels of letters, digits and hyphens.
const DELIVERABLE_EMAIL_PATTERN =
  /^[^\s@",;]{1,64}@(?:[a-z\d\u00c0-\uffff-]+\.)+[a-z\u00c0-\uffff][a-z\d\u00c0-\uffff-]+$/i;

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  /** `displayName` was typed at sign-up, and the server does not have it yet. */
  hasPendingName: z.boolean().optional(),
});
export type Account = z.infer<typeof accountSchema>;

// The messages are translation keys.
function createEmailSchema(pattern: RegExp): z.ZodString {
  return z.string().trim().regex(pattern, 'validation.emailInvalid');
}
export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'validation.nameRequired')
  .check(limitLength(MAX_ACCOUNT_NAME_LENGTH, 'validation.accountNameTooLong'));
export const currentPasswordSchema = z.string().min(1, 'validation.passwordRequired');
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, 'validation.passwordTooShort');

export const signInSchema = z.object({
  // Lenient, because an account with a mistyped address may exist.
  email: createEmailSchema(z.regexes.unicodeEmail),
  password: currentPasswordSchema,
});
export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: createEmailSchema(DELIVERABLE_EMAIL_PATTERN),
  password: newPasswordSchema,
});

export type SignInFields = z.infer<typeof signInSchema>;
export type SignUpFields = z.infer<typeof signUpSchema>;
