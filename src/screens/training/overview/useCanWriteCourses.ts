import { useCurrentUser } from '../../../auth/AuthContext';
import { isPrivilegedRole } from '../../common/roles';

/** Through a manager's or an employee's role, `training.manage` only shows the progress of their teams. */
export function useCanWriteCourses(): boolean {
  return useCurrentUser().roles.some(isPrivilegedRole);
}
