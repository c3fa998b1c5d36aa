import { formatCount } from '../../utils/text';

export function formatPeopleCount(count: number): string {
  return formatCount(count, 'person', 'people');
}
