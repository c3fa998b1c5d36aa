import type { CurrentUser } from '../context.js';
import { permissionKey, type PermissionKey, type Role } from '../db/schema/accounts.js';

export interface PermissionOverride {
  role: Role;
  key: PermissionKey;
  allowed: boolean;
}

const DEFAULT_ROLES: Record<PermissionKey, Role[]> = {
  'attendance.record': ['employee', 'manager'],
  'attendance.view': ['manager', 'finance', 'admin'],
  'attendance.correct': ['manager', 'admin'],
  'schedule.edit': ['manager', 'admin'],
  'report.view': ['manager', 'finance', 'admin'],
  'period.lock': ['finance'],
  'period.unlock': ['admin'],
  'hr.view': ['hr'],
  'hr.edit': ['hr'],
  'onboarding.manage': ['hr'],
  'training.manage': ['hr'],
  'account.manage': ['hr', 'admin'],
  'ticket.create': ['employee', 'manager', 'hr', 'finance', 'admin'],
  'ticket.assign': ['manager', 'admin'],
  'organization.manage': ['admin'],
  'checkpoint.manage': ['admin'],
  'permission.manage': ['admin'],
  'audit.view': ['admin'],
};

/** A privileged role's permissions reach the whole organization. */
export function isPrivilegedRole(role: Role): boolean {
  return role === 'hr' || role === 'finance' || role === 'admin';
}

export function isAllowed(role: Role, key: PermissionKey, overrides: PermissionOverride[]): boolean {
  const override = overrides.find((candidate) => candidate.role === role && candidate.key === key);
  return override?.allowed ?? DEFAULT_ROLES[key].includes(role);
}

export function resolvePermissions(
  roles: Role[],
  overrides: PermissionOverride[],
): CurrentUser['permissions'] {
  const permissions: CurrentUser['permissions'] = new Map();
  for (const key of permissionKey.enumValues) {
    const grantingRoles = roles.filter((role) => isAllowed(role, key, overrides));
    if (grantingRoles.length > 0)
      permissions.set(key, grantingRoles.some(isPrivilegedRole) ? 'organization' : 'teams');
  }
  return permissions;
}
