import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import type { CourseModule, CourseModuleKind } from '../../../services/generated/api';
import { useCompleteModule } from '../../../services/training';
import { useIsOnline } from '../../../services/useIsOnline';
import { useAction } from '../../common/useAction';

const REQUIREMENTS: Record<CourseModuleKind, string> = {
  video: 'Play it to the end to complete it',
  doc: 'Open the document to complete it',
  quiz: 'Pass the quiz to complete it',
};

interface CompleteModuleButtonProps {
  courseId: string;
  module: CourseModule;
  /** Whether the media has played to its end, or the document was opened. */
  isViewed: boolean;
  onComplete: () => void;
}

export function CompleteModuleButton({ courseId, module, isViewed, onComplete }: CompleteModuleButtonProps) {
  const isOnline = useIsOnline();
  const completeModule = useCompleteModule(courseId);
  const isRequirementMet = module.quiz?.isPassed ?? isViewed;
  const action = useAction(async () => {
    const { modules } = await completeModule.mutateAsync(module.id);
    showToast(modules.every(({ isCompleted }) => isCompleted) ? 'Course completed' : 'Module completed');
    onComplete();
  });
  return (
    <>
      {isOnline && !isRequirementMet && (
        <Text variant="detail" color="secondary" isCentered>
          {REQUIREMENTS[module.kind]}
        </Text>
      )}
      <Button label="Mark complete" isDisabled={!isOnline || !isRequirementMet} {...action} />
    </>
  );
}
