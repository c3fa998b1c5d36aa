import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import type { AssignedCourse } from '../../services/generated/api';
import { useAppNavigation } from '../routes';
import { PROGRESS_ICONS } from './courseDisplay';
import { ProgressRow } from './ProgressRow';

interface AssignedCourseListProps {
  courses: AssignedCourse[];
  /** The screen that a published course opens. */
  screenName?: 'Course' | 'CourseOverview';
}

export function AssignedCourseList({ courses, screenName }: AssignedCourseListProps) {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {courses.map(({ id, title, status, progress }) => (
        <ProgressRow
          key={id}
          title={title}
          progress={progress}
          leading={<IconBox {...PROGRESS_ICONS[progress.status]} />}
          onPress={
            screenName && status === 'published'
              ? () => navigation.navigate(screenName, { courseId: id })
              : undefined
          }
        />
      ))}
    </ListCard>
  );
}
