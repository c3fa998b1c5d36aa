import { z } from '@hono/zod-openapi';
import { permissionKey, role } from '../../db/schema/accounts.js';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  createIdListSchema,
  EmailSchema,
  IdSchema,
  InstantSchema,
  NameCursorSchema,
  NameSchema,
  SearchSchema,
} from '../../http/schemas.js';

export const PermissionKeySchema = z.enum(permissionKey.enumValues).openapi('PermissionKey');
export const RoleSchema = z.enum(role.enumValues).openapi('Role');

/** Excludes "@", so that a username never equals another account's e-mail address. */
export const UsernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(2)
  .max(64)
  .regex(/^[a-zA-Z0-9._-]+$/, 'Expected letters, digits, dots, hyphens or underscores');

export const UserInputSchema = z
  .object({
    displayName: NameSchema,
    username: UsernameSchema.nullish(),
    email: EmailSchema.nullish(),
    roles: z
      .array(RoleSchema)
      .min(1)
      .max(5)
      .overwrite((roles) => role.enumValues.filter((value) => roles.includes(value))),
    teamIds: createIdListSchema(100),
  })
  .refine((input) => Boolean(input.username ?? input.email), {
    path: ['username'],
    message: 'Expected username, email or both',
  })
  .openapi('UserInput');
export type UserInput = z.infer<typeof UserInputSchema>;

export const UserSchema = z
  .object({
    id: z.uuid(),
    orgId: z.uuid(),
    displayName: z.string(),
    username: z.string().nullable(),
    email: z.string().nullable(),
    roles: z.array(RoleSchema),
    teamIds: z.array(z.uuid()),
    active: z.boolean(),
    lastSignInAt: InstantSchema.nullable(),
  })
  .openapi('User');
export const UserPageSchema = createPageSchema('UserPage', UserSchema);

export const UserQuerySchema = z.object({
  search: SearchSchema,
  status: z
    .enum(['active', 'pending_sign_in', 'unmanaged', 'deactivated'])
    .openapi('AccountStatus')
    .optional(),
  role: RoleSchema.optional(),
  teamId: IdSchema.optional(),
  ...createPageQueryShape(NameCursorSchema),
});
export type UserQuery = z.infer<typeof UserQuerySchema>;

export const ProfileSchema = z
  .object({
    ...UserSchema.shape,
    teamNames: z.array(z.string()),
    permissions: z.array(PermissionKeySchema),
    organizationWidePermissions: z.array(PermissionKeySchema),
    mustChoosePassword: z.boolean(),
    organization: z
      .object({
        id: z.uuid(),
        code: z.string(),
        name: z.string(),
        timezone: z.string(),
        weekStartsOn: z.int(),
        overtimeDailyMin: z.int().nullable(),
        overtimeWeeklyMin: z.int().nullable(),
      })
      .openapi('Organization'),
  })
  .openapi('Profile');

export const SignInCodeSchema = z
  .object({
    code: z.string().nullable().openapi({ description: 'Null when the code is only sent by mail.' }),
    expiresAt: InstantSchema,
    isMailed: z.boolean(),
  })
  .openapi('SignInCode');

export const TeamInputSchema = z
  .object({ name: NameSchema, managerIds: createIdListSchema(50) })
  .openapi('TeamInput');
export type TeamInput = z.infer<typeof TeamInputSchema>;

const UserSummarySchema = z.object({ id: z.uuid(), displayName: z.string() }).openapi('UserSummary');
export type UserSummary = z.infer<typeof UserSummarySchema>;

export const TeamSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    managerIds: z.array(z.uuid()),
    managers: z.array(UserSummarySchema),
    memberCount: z.int(),
  })
  .openapi('Team');
export const TeamPageSchema = createPageSchema('TeamPage', TeamSchema);

export const TeamMembershipInputSchema = z
  .object({ userId: IdSchema, isMember: z.boolean() })
  .openapi('TeamMembershipInput');
export type TeamMembershipInput = z.infer<typeof TeamMembershipInputSchema>;
