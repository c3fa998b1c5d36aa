import { partition } from 'es-toolkit/array/partition';
import { useCurrentUser } from '../../../auth/AuthContext';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { Section } from '../../../components/Section';
import { CardSkeleton, ListSkeleton } from '../../../components/Skeleton';
import type { AssignedCourse } from '../../../services/generated/api';
import { useAssignedCourses } from '../../../services/training';
import { QueryView } from '../../common/QueryView';
import { AssignedCourseList } from '../AssignedCourseList';
import { NextCourseCard } from './NextCourseCard';

function CourseSections({ courses }: { courses: AssignedCourse[] }) {
  if (courses.length === 0)
    return (
      <EmptyState
        icon="school-outline"
        tone="sky"
        title="No courses yet"
        message="When HR publishes training for your role, you will find it here."
      />
    );

  const [completedCourses, [nextCourse, ...laterCourses]] = partition(
    courses,
    ({ progress }) => progress.status === 'completed',
  );
  return (
    <>
      {nextCourse ? (
        <NextCourseCard course={nextCourse} />
      ) : (
        <Banner
          tone="green"
          icon="checkmark-circle"
          title="You are up to date"
          message="Open any course to go through it again."
        />
      )}
      {laterCourses.length > 0 && (
        <Section label="After that">
          <AssignedCourseList courses={laterCourses} screenName="Course" />
        </Section>
      )}
      {completedCourses.length > 0 && (
        <Section label="Completed">
          <AssignedCourseList courses={completedCourses} screenName="Course" />
        </Section>
      )}
    </>
  );
}

const SKELETON = (
  <>
    <CardSkeleton bodyHeight={130} />
    <ListSkeleton rowCount={3} />
  </>
);

export function TrainingScreen() {
  const query = useAssignedCourses(useCurrentUser().id, true);
  return (
    <Screen title="Training" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={SKELETON}>
        {(courses) => <CourseSections courses={courses} />}
      </QueryView>
    </Screen>
  );
}
