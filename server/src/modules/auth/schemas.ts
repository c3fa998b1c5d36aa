import { z } from '@hono/zod-openapi';
import { SecretSchema, createTextSchema } from '../../http/schemas.js';

const PasswordSchema = SecretSchema.min(1);

export const AccountReferenceSchema = z
  .object({ orgCode: createTextSchema(40).toLowerCase(), identifier: createTextSchema(254).toLowerCase() })
  .openapi('AccountReference');
export type AccountReference = z.infer<typeof AccountReferenceSchema>;

export const LoginInputSchema = z
  .object({
    ...AccountReferenceSchema.shape,
    password: PasswordSchema.optional(),
    code: createTextSchema(40).optional(),
  })
  .refine((input) => (input.password === undefined) !== (input.code === undefined), {
    path: ['password'],
    message: 'Expected exactly one of password and code',
  })
  .openapi('LoginInput');
export type LoginInput = z.infer<typeof LoginInputSchema>;

export const RefreshTokenInputSchema = z
  .object({ refreshToken: SecretSchema.min(1) })
  .openapi('RefreshTokenInput');

export const TokensSchema = z
  .object({ userId: z.uuid(), accessToken: z.string(), refreshToken: z.string(), eventSyncToken: z.string() })
  .openapi('Tokens');

export const PasswordInputSchema = z
  .object({ currentPassword: PasswordSchema.optional(), newPassword: SecretSchema.min(10) })
  .openapi('PasswordInput');
export type PasswordInput = z.infer<typeof PasswordInputSchema>;
