import { z } from 'zod';
import { newPasswordSchema } from './auth.js';

export const PASSWORD_LINK_DAYS = 3;

export const passwordLinkSchema = z.object({ token: z.string() });
export const passwordSetupSchema = passwordLinkSchema.extend({ newPassword: newPasswordSchema });
