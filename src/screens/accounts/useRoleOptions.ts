import { useHasPermission } from '../../auth/AuthContext';
import { Role } from '../../services/generated/api';
import { isPrivilegedRole, ROLES } from '../common/roles';

/** The roles that the current user may grant, and those in `heldRoles`. */
export function useRoleOptions(heldRoles: Role[] = []) {
  const canGrantAllRoles = useHasPermission('permission.manage');
  return Object.values(Role)
    .filter((role) => canGrantAllRoles || !isPrivilegedRole(role) || heldRoles.includes(role))
    .map((role) => ({ value: role, ...ROLES[role] }));
}
