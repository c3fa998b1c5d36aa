import type { Team } from '../../services/generated/api';

export function describeManagers({ managers }: Team): string {
  return managers.length > 0
    ? `Managed by ${managers.map((manager) => manager.displayName).join(', ')}`
    : 'No manager';
}
