import { z } from 'zod';

import { ACCOUNT_RULES } from './entitlement';

const { minPasswordLength, maxPasswordLength, codeLength } = ACCOUNT_RULES;

const email = z.string().trim().toLowerCase().pipe(z.email('Enter an address like name@example.com.'));
const password = z.string().max(maxPasswordLength, `Use at most ${maxPasswordLength} characters.`);
const currentPassword = password.min(1, 'Enter your password.');

export const signInSchema = z.object({ email, password: currentPassword });
export const deletionSchema = z.object({ password: currentPassword });
export const newCredentialsSchema = z.object({
  email,
  password: password.min(minPasswordLength, `Use at least ${minPasswordLength} characters.`),
});
export const codeSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${codeLength}}$`), `Enter the ${codeLength} digits from the email.`),
});

export type NewCredentials = z.output<typeof newCredentialsSchema>;
