import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card, ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconBox } from '../../../components/IconBox';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { Course, CourseModule } from '../../../services/generated/api';
import { describeModule, describeModuleProgress, getModuleFormat } from '../courseDisplay';

function ProgressSummary({ progress }: Pick<Course, 'progress'>) {
  if (!progress)
    return (
      <Banner
        tone="sky"
        icon="eye-outline"
        message="This is what learners see. Your progress is not saved."
      />
    );
  if (progress.status === 'completed')
    return (
      <Banner
        tone="green"
        icon="ribbon"
        title="You have finished this course"
        message="It is on your record. Go through it again any time."
      />
    );
  return (
    <Card>
      <Row canWrap>
        <Column isFlexible>
          <Text variant="bodyStrong">Your progress</Text>
        </Column>
        <Text variant="detail" color="secondary">
          {describeModuleProgress(progress)}
        </Text>
      </Row>
      <ProgressBar label="Your progress" value={progress.completedModuleCount} total={progress.moduleCount} />
    </Card>
  );
}

function ModuleRow({
  module,
  isCurrent,
  onPress,
}: {
  module: CourseModule;
  isCurrent: boolean;
  onPress: () => void;
}) {
  const defaultTone = module.isCompleted ? 'green' : 'neutral';
  return (
    <ListRow
      title={module.title}
      detail={describeModule(module, module.quiz?.questions.length)}
      leading={<IconBox icon={getModuleFormat(module).icon} tone={isCurrent ? 'indigo' : defaultTone} />}
      trailing={
        module.isCompleted ? (
          <View role="img" aria-label="Completed">
            <Icon name="checkmark-circle" size={24} color="green" />
          </View>
        ) : (
          isCurrent && <Pill label="Up next" tone="indigo" />
        )
      }
      onPress={onPress}
    />
  );
}

interface CourseOutlineProps {
  course: Course;
  currentId: string | undefined;
  onSelect: (moduleId: string) => void;
}

export function CourseOutline({ course, currentId, onSelect }: CourseOutlineProps) {
  return (
    <>
      <ProgressSummary progress={course.progress} />
      <Section label="Modules">
        <ListCard>
          {course.modules.map((module) => (
            <ModuleRow
              key={module.id}
              module={module}
              isCurrent={module.id === currentId}
              onPress={() => onSelect(module.id)}
            />
          ))}
        </ListCard>
      </Section>
      {course.description ? (
        <Section label="About this course">
          <Card>
            <Text color="secondary">{course.description}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
