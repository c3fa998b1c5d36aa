import { useState } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { CardSkeleton, ListSkeleton } from '../../../components/Skeleton';
import { getErrorResponse, isConnectionError } from '../../../services/apiErrors';
import type { Course } from '../../../services/generated/api';
import { useCourse } from '../../../services/training';
import { LoadError } from '../../common/QueryErrors';
import { QueryView } from '../../common/QueryView';
import type { ScreenProps } from '../../routes';
import { useProgressDateFormat } from '../useProgressDateFormat';
import { ModuleViewer } from '../viewer/ModuleViewer';
import { UnavailablePanel } from '../viewer/ViewerPanel';
import { CompleteModuleButton } from './CompleteModuleButton';
import { CourseOutline } from './CourseOutline';

const SKELETON = (
  <>
    <CardSkeleton bodyHeight={140} />
    <ListSkeleton rowCount={4} />
  </>
);

function findCurrentModule({ modules }: Course, selectedId: string | null) {
  return (
    modules.find(({ id }) => id === selectedId) ??
    modules.find(({ isCompleted }) => !isCompleted) ??
    modules[0]
  );
}

export function CourseScreen({ route }: ScreenProps<'Course'>) {
  const { courseId } = route.params;
  const query = useCourse(courseId);
  const formatProgressDate = useProgressDateFormat();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [viewedIds, setViewedIds] = useState<string[]>([]);
  const { data: course, error, refetch } = query;
  const module = course && findCurrentModule(course, selectedId);

  if (getErrorResponse(error)?.code === 'course_not_assigned')
    return (
      <Screen title="Course">
        <LoadError error={error} onRetry={refetch} />
      </Screen>
    );
  if (!course && isConnectionError(error))
    return (
      <Screen title="Course">
        <UnavailablePanel detail="Connect to open this course" onRetry={refetch} />
      </Screen>
    );

  const footer = course?.progress && module && !module.isCompleted && (
    <CompleteModuleButton
      courseId={courseId}
      module={module}
      isViewed={viewedIds.includes(module.id)}
      onComplete={() => setSelectedId(null)}
    />
  );
  return (
    // The key resets the viewer and scrolls back to it when the module changes.
    <Screen
      key={module?.id}
      title={course?.title ?? 'Course'}
      subtitle={course && (course.progress ? formatProgressDate(course.progress) : 'Preview')}
      footer={footer}
      onRefresh={refetch}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(course) => (
          <>
            {module && (
              <ModuleViewer
                courseId={courseId}
                module={module}
                onViewed={() => setViewedIds((ids) => [...ids, module.id])}
              />
            )}
            <CourseOutline course={course} currentId={module?.id} onSelect={setSelectedId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
