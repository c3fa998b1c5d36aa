/** "1 entry" or "2 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function formatPeopleCount(count: number): string {
  return formatCount(count, 'person', 'people');
}
