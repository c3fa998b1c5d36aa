import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { useCourseDefinition } from '../../../services/courses';
import { QueryView } from '../../common/QueryView';
import { useDisplayedData } from '../../common/useDisplayedData';
import type { ScreenProps } from '../../routes';
import { COURSE_STATUSES } from '../courseDisplay';
import { CourseMenuButton, PublishButton } from './CourseActions';
import { LearnerList } from './LearnerList';
import { UnpublishedCourse } from './UnpublishedCourse';
import { useCanWriteCourses } from './useCanWriteCourses';

export function CourseOverviewScreen({ route, navigation }: ScreenProps<'CourseOverview'>) {
  const { courseId, status } = route.params;
  const query = useCourseDefinition(courseId);
  const course = useDisplayedData(query);
  const canWrite = useCanWriteCourses();
  const frameProps = course && {
    title: course.title,
    subtitle: COURSE_STATUSES[course.status].label,
    actions: canWrite && (
      <>
        <IconButton
          icon="create-outline"
          label="Edit course"
          onPress={() => navigation.navigate('CourseForm', { course })}
        />
        <CourseMenuButton course={course} />
      </>
    ),
  };

  if (course?.status === 'published')
    return (
      <ScreenFrame {...frameProps}>
        <LearnerList
          courseId={courseId}
          status={status}
          onStatusChange={(value) => navigation.setParams({ status: value })}
        />
      </ScreenFrame>
    );
  return (
    <Screen
      title="Course"
      {...frameProps}
      footer={canWrite && course && <PublishButton course={course} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(definition) => <UnpublishedCourse course={definition} />}</QueryView>
    </Screen>
  );
}
