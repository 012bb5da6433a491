import { z } from 'zod';
import { createRequiredTextSchema } from './fields.js';

const MAX_EMAIL_LENGTH = 254;

export const loginSchema = z.object({
  email: createRequiredTextSchema('Enter your email.', MAX_EMAIL_LENGTH).toLowerCase(),
  password: z.string().min(1, 'Enter your password.'),
});
