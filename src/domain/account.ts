import * as z from 'zod';
import { MAX_ACCOUNT_NAME_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { limitLength } from './textLength';

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

// The messages are translation keys.
const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'validation.emailInvalid' }));
export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'validation.nameRequired')
  .check(limitLength(MAX_ACCOUNT_NAME_LENGTH, 'validation.accountNameTooLong'));
export const currentPasswordSchema = z.string().min(1, 'validation.passwordRequired');
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, 'validation.passwordTooShort');

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export type SignInFields = z.infer<typeof signInSchema>;
export type SignUpFields = z.infer<typeof signUpSchema>;
