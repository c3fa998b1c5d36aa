import type { CurrentUser } from '../../context.js';

/** A course reaches the whole organization, so a permission that is limited to teams only shows progress. */
export function isCourseAuthor({ permissions }: CurrentUser): boolean {
  return permissions.get('training.manage') === 'organization';
}
