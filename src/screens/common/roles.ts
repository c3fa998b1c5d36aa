import type { Role } from '../../services/generated/api';

export const ROLES: Record<Role, { label: string; detail: string }> = {
  employee: { label: 'Employee', detail: 'Checks in and sees their own shifts and hours' },
  manager: { label: 'Manager', detail: 'Plans and oversees the teams they manage' },
  hr: { label: 'HR', detail: 'Keeps records, onboarding and accounts' },
  finance: { label: 'Finance', detail: 'Reads hours and closes payroll periods' },
  admin: { label: 'Admin', detail: 'Sets up sites, codes and permissions' },
};

export function formatRoles(roles: Role[]): string {
  return roles.map((role) => ROLES[role].label).join(', ');
}

/** Granting these, or managing an account that holds one, requires `permission.manage`. */
export function isPrivilegedRole(role: Role): boolean {
  return role !== 'employee' && role !== 'manager';
}
