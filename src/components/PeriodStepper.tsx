import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface PeriodStepperProps {
  label: string;
  unit: 'day' | 'week' | 'month' | 'period';
  onStep: (direction: -1 | 1) => void;
  hasNext?: boolean;
}

export function PeriodStepper({ label, unit, onStep, hasNext = true }: PeriodStepperProps) {
  return (
    <Row>
      <IconButton icon="chevron-back" label={`Previous ${unit}`} variant="plain" onPress={() => onStep(-1)} />
      <Column isFlexible>
        <Text variant="bodyStrong" isCentered>
          {label}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        variant="plain"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
