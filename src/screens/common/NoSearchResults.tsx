import { EmptyState } from '../../components/EmptyState';

export function NoSearchResults() {
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No matches"
      message="Check the spelling, or try a different filter."
    />
  );
}
