import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { EmptyState, type EmptyStateProps } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatRow } from '../../../components/StatRow';
import { useCourseLearners, useLearnerCounts } from '../../../services/courses';
import type { CourseProgressStatus } from '../../../services/generated/api';
import { NoSearchResults } from '../../common/NoSearchResults';
import { PagedList } from '../../common/PagedList';
import { ProgressRow } from '../ProgressRow';

const FILTERS = [
  { value: 'completed', label: 'Finished', tone: 'green' },
  { value: 'pending', label: 'To do', tone: 'indigo' },
  { value: 'overdue', label: 'Overdue', tone: 'red' },
] as const;

const EMPTY_STATES: Record<CourseProgressStatus | 'all', EmptyStateProps> = {
  all: {
    icon: 'people-outline',
    title: 'Nobody has this course yet',
    message: 'Edit it to add a role, a job title or named people, or make it an onboarding step.',
  },
  completed: {
    icon: 'ribbon-outline',
    title: 'Nobody has finished yet',
    message: 'People show here once they complete every module.',
  },
  pending: {
    icon: 'school-outline',
    title: 'Nobody here',
    message: 'People who still have time to finish show here.',
  },
  overdue: {
    icon: 'checkmark-done',
    tone: 'green',
    title: 'Nobody is overdue',
    message: 'Everyone has finished or still has time.',
  },
};

interface LearnerListProps {
  courseId: string;
  status: CourseProgressStatus | undefined;
  onStatusChange: (status: CourseProgressStatus | undefined) => void;
}

export function LearnerList({ courseId, status, onStatusChange }: LearnerListProps) {
  const [search, setSearch] = useState('');
  const query = useCourseLearners(courseId, { status, search });
  const { data: counts, refetch: refetchCounts } = useLearnerCounts(courseId);
  const refetch = () => {
    void refetchCounts();
    return query.refetch();
  };
  return (
    <PagedList
      query={{ ...query, refetch }}
      header={
        <>
          {counts && (
            <StatRow
              stats={FILTERS.map((filter) => ({
                ...filter,
                value: counts[`${filter.value}Count`],
                onPress: () => onStatusChange(filter.value),
              }))}
            />
          )}
          <SegmentedControl
            options={[{ value: undefined, label: 'All' }, ...FILTERS]}
            value={status}
            onChange={onStatusChange}
          />
          <SearchField placeholder="Search by name" onSearch={setSearch} />
        </>
      }
      emptyState={search ? <NoSearchResults /> : <EmptyState {...EMPTY_STATES[status ?? 'all']} />}
      getKey={(learner) => learner.id}
      renderRow={({ displayName, progress }) => (
        <ProgressRow title={displayName} leading={<Avatar name={displayName} />} progress={progress} />
      )}
    />
  );
}
