import { useToday } from '../../../auth/useToday';
import { Button } from '../../../components/Button';
import { FeaturedCard } from '../../../components/FeaturedCard';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import type { AssignedCourse } from '../../../services/generated/api';
import { BRAND_COLORS } from '../../../theme/colors';
import { useAppNavigation } from '../../routes';
import { describeCourseDueDate, describeModuleProgress } from '../courseDisplay';

export function NextCourseCard({ course: { id, title, progress } }: { course: AssignedCourse }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { status, completedModuleCount, moduleCount } = progress;
  const isStarted = completedModuleCount > 0;
  return (
    <FeaturedCard>
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <Row>
            {status === 'overdue' ? (
              <Pill label="Overdue" tone="red" />
            ) : (
              <Pill label="Up next" tone="onPrimary" />
            )}
          </Row>
          <Text role="heading" variant="subtitle" color="onPrimary" numberOfLines={3}>
            {title}
          </Text>
          <Text color="onPrimarySecondary">{describeCourseDueDate(progress, today)}</Text>
        </Column>
        <ProgressRing
          size={76}
          strokeWidth={7}
          trackColor={BRAND_COLORS.onPrimaryOverlay}
          segments={
            isStarted
              ? [{ start: 0, end: completedModuleCount / moduleCount, color: BRAND_COLORS.onPrimary }]
              : []
          }
        >
          <Text
            aria-label={describeModuleProgress(progress)}
            variant="button"
            color="onPrimary"
            allowFontScaling={false}
          >
            {`${completedModuleCount}/${moduleCount}`}
          </Text>
        </ProgressRing>
      </Row>
      <Button
        label={isStarted ? 'Continue' : 'Start course'}
        icon="play"
        variant="card"
        onPress={() => navigation.navigate('Course', { courseId: id })}
      />
    </FeaturedCard>
  );
}
