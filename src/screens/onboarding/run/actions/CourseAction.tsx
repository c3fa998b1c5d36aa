import { Button } from '../../../../components/Button';
import { useAppNavigation } from '../../../routes';
import { useRunRoles } from '../useRunRoles';
import type { StepActionProps } from './stepActionProps';

export function CourseAction({ run, step: { courseId, done }, onDone }: StepActionProps) {
  const navigation = useAppNavigation();
  const canActAs = useRunRoles(run);
  if (run.status !== 'open' || !canActAs.self || done || !courseId) return null;

  const openCourse = () => {
    // Closes the step's sheet, which would cover the course.
    onDone?.();
    navigation.navigate('Course', { courseId });
  };
  return <Button label="Open the course" icon="school-outline" onPress={openCourse} />;
}
