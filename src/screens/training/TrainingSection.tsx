import { useCurrentUser, useHasPermission } from '../../auth/AuthContext';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { useAssignedCourses } from '../../services/training';
import { QueryView } from '../common/QueryView';
import { AssignedCourseList } from './AssignedCourseList';

/** One person's courses, in their HR record. */
export function TrainingSection({ userId }: { userId: string }) {
  const isOwn = useCurrentUser().id === userId;
  const managerScreenName = useHasPermission('training.manage') ? 'CourseOverview' : undefined;
  return (
    <Section label="Training">
      <QueryView query={useAssignedCourses(userId, isOwn)} isSection skeleton={<ListSkeleton rowCount={2} />}>
        {(courses) =>
          courses.length > 0 ? (
            <AssignedCourseList courses={courses} screenName={isOwn ? 'Course' : managerScreenName} />
          ) : (
            <ListCard>
              <ListRow
                title="No courses assigned"
                leading={<IconBox icon="school-outline" tone="neutral" />}
              />
            </ListCard>
          )
        }
      </QueryView>
    </Section>
  );
}
