import type { PillProps } from '../../components/Pill';
import type { User } from '../../services/generated/api';

/** Null for an account in normal use. */
export function getAccountNotice(user: User): PillProps | null {
  if (!user.active) return { label: 'Deactivated', tone: 'neutral' };
  return user.lastSignInAt ? null : { label: 'Not joined', tone: 'amber' };
}
