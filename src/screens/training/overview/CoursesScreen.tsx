import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconBox } from '../../../components/IconBox';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import type { Option } from '../../../components/OptionRow';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCourses } from '../../../services/courses';
import type { CourseStatus, CourseSummary } from '../../../services/generated/api';
import { SPACING } from '../../../theme/tokens';
import { formatCount } from '../../../utils/text';
import { NoSearchResults } from '../../common/NoSearchResults';
import { PagedList } from '../../common/PagedList';
import type { ScreenProps } from '../../routes';
import { COURSE_STATUSES } from '../courseDisplay';
import { useCanWriteCourses } from './useCanWriteCourses';

const STATUS_OPTIONS: Option<CourseStatus>[] = [
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
  { value: 'archived', label: 'Archived' },
];

const EMPTY_TEXTS: Record<CourseStatus, { title: string; message: string }> = {
  published: {
    title: 'No courses published yet',
    message: 'Build a course from videos, documents and quizzes, and choose who takes it.',
  },
  draft: { title: 'No drafts', message: 'A new course stays here until you publish it.' },
  archived: { title: 'Nothing archived', message: 'Archive a course when nobody needs to take it any more.' },
};

function CourseRow({ course, onPress }: { course: CourseSummary; onPress: () => void }) {
  const { icon, tone } = COURSE_STATUSES[course.status];
  const { pendingCount, overdueCount, completedCount } = course.learnerCounts;
  const learnerCount = pendingCount + overdueCount + completedCount;
  return (
    <ListRow
      title={course.title}
      detail={
        learnerCount > 0
          ? `${completedCount} of ${learnerCount} finished`
          : formatCount(course.moduleCount, 'module')
      }
      leading={<IconBox icon={icon} tone={tone} />}
      trailing={overdueCount > 0 && <Pill label={`${overdueCount} overdue`} tone="red" />}
      onPress={onPress}
    >
      {learnerCount > 0 && (
        <Column style={styles.progress}>
          <ProgressBar label="Finished" value={completedCount} total={learnerCount} />
        </Column>
      )}
    </ListRow>
  );
}

export function CoursesScreen({ navigation }: ScreenProps<'Courses'>) {
  const [status, setStatus] = useState<CourseStatus>('published');
  const [search, setSearch] = useState('');
  const canWrite = useCanWriteCourses();
  const openForm = () => navigation.navigate('CourseForm', {});
  const emptyState = (
    <EmptyState icon={COURSE_STATUSES[status].icon} {...EMPTY_TEXTS[status]}>
      {canWrite && status !== 'archived' && <Button label="Write a course" icon="add" onPress={openForm} />}
    </EmptyState>
  );
  return (
    <ScreenFrame
      title="Courses"
      actions={canWrite && <IconButton icon="add" label="New course" variant="primary" onPress={openForm} />}
    >
      <PagedList
        query={useCourses({ status, search })}
        header={
          <>
            {canWrite && <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
            <SearchField placeholder="Search by title" onSearch={setSearch} />
          </>
        }
        emptyState={search ? <NoSearchResults /> : emptyState}
        getKey={(course) => course.id}
        renderRow={(course) => (
          <CourseRow
            course={course}
            onPress={() => navigation.navigate('CourseOverview', { courseId: course.id })}
          />
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.sm, marginBottom: SPACING.xs } });
