import type { ReactNode } from 'react';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Column, Row } from '../../components/Layout';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { BRAND_COLORS } from '../../theme/colors';
import { formatCount } from '../../utils/text';

export function describeOwnSteps(ownStepCount: number): string {
  return ownStepCount > 0
    ? `You have ${formatCount(ownStepCount, 'step')} to do.`
    : 'Your part is done. The rest is with HR.';
}

interface WelcomeCardProps {
  title: string;
  message: string;
  doneCount: number;
  stepCount: number;
  children?: ReactNode;
}

export function WelcomeCard({ title, message, doneCount, stepCount, children }: WelcomeCardProps) {
  const segments =
    doneCount > 0 ? [{ start: 0, end: doneCount / stepCount, color: BRAND_COLORS.onPrimary }] : [];
  return (
    <FeaturedCard>
      <Row gap="lg">
        <ProgressRing
          size={84}
          strokeWidth={8}
          trackColor={BRAND_COLORS.onPrimaryOverlay}
          segments={segments}
        >
          <Text
            variant={stepCount < 10 ? 'heading' : 'detailStrong'}
            color="onPrimary"
            allowFontScaling={false}
          >
            {`${doneCount} of ${stepCount}`}
          </Text>
        </ProgressRing>
        <Column isFlexible>
          <Text role="heading" variant="subtitle" color="onPrimary">
            {title}
          </Text>
          <Text color="onPrimarySecondary">{message}</Text>
        </Column>
      </Row>
      {children}
    </FeaturedCard>
  );
}
