import { z } from 'zod';
import { findPasswordError } from '../passwords.js';
import { createRequiredTextSchema } from './fields.js';

const MAX_EMAIL_LENGTH = 254;

export const loginSchema = z.object({
  email: createRequiredTextSchema('Enter your email.', MAX_EMAIL_LENGTH).toLowerCase(),
  password: z.string().min(1, 'Enter your password.'),
});

export const newPasswordSchema = z.string().superRefine((password, context) => {
  const message = findPasswordError(password);
  if (message) context.addIssue({ code: 'custom', message });
});

export const passwordChangeSchema = z.object({ currentPassword: z.string(), newPassword: newPasswordSchema });
