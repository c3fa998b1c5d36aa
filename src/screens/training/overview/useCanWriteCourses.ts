import { useCurrentUser } from '../../../auth/AuthContext';

/** Through a manager's or an employee's role, `training.manage` only shows the progress of their teams. */
export function useCanWriteCourses(): boolean {
  return useCurrentUser().organizationWidePermissions.includes('training.manage');
}
