import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Button, type ButtonProps } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormFooter } from '../../components/form/FormFooter';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useDecideExceptions } from '../../services/attendance';
import {
  ExceptionDecision,
  type AttendanceException,
  type CorrectionRequest,
} from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { useApiForm } from '../common/useApiForm';
import { DECISIONS, describeException, EXCEPTION_KINDS } from './exceptionTexts';
import { PendingRequestBanner } from './PendingRequestBanner';
import { RequestDecisionSheet } from './RequestDecisionSheet';

const decisionFormSchema = z.object({ decision: z.string().pipe(z.enum(ExceptionDecision)) });

export function listSharedDecisions(exceptions: AttendanceException[]): ExceptionDecision[] {
  return Object.values(ExceptionDecision).filter((decision) =>
    exceptions.every((exception) => exception.availableDecisions.includes(decision)),
  );
}

interface DecisionSheetProps {
  exceptions: AttendanceException[];
  /** Offers a correction instead of a decision. */
  alternative?: Pick<ButtonProps, 'label' | 'onPress'>;
  onDecided?: () => void;
  onClose: () => void;
}

export function DecisionSheet({ exceptions, alternative, onDecided, onClose }: DecisionSheetProps) {
  const { formatTime } = useTimeFormat();
  const decideExceptions = useDecideExceptions();
  const [selectedRequest, setSelectedRequest] = useState<CorrectionRequest | null>(null);
  const singleException = exceptions.length === 1 ? exceptions[0] : undefined;
  const form = useApiForm({
    schema: decisionFormSchema,
    defaultValues: { decision: '' },
    async onSubmit({ decision }) {
      const { decidedCount, skippedCount } = await decideExceptions.mutateAsync(
        exceptions.map(({ id }) => ({ exceptionId: id, decision })),
      );
      showToast(
        joinDetails(
          `${formatCount(decidedCount, 'exception')} decided`,
          skippedCount > 0 && `${skippedCount} already settled`,
        ),
      );
      onDecided?.();
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'decision' });

  const chooseAlternative = () => {
    onClose();
    alternative?.onPress();
  };

  const decisions = listSharedDecisions(exceptions);
  // When the only decision removes the hours, the main button offers the correction until that is chosen.
  const isAlternativePrimary =
    alternative !== undefined &&
    field.value === '' &&
    decisions.every((decision) => decision === 'void_time');

  if (selectedRequest) return <RequestDecisionSheet request={selectedRequest} onClose={onClose} />;
  return (
    <Sheet
      title={
        singleException
          ? EXCEPTION_KINDS[singleException.kind].title
          : formatCount(exceptions.length, 'exception')
      }
      subtitle={
        singleException
          ? joinDetails(singleException.displayName, formatDate(singleException.date))
          : 'One decision applies to all selected'
      }
      onClose={onClose}
      footer={
        <>
          {!isAlternativePrimary && <FormFooter form={form} submitLabel="Save decision" />}
          {alternative && (
            <Button
              label={alternative.label}
              variant={isAlternativePrimary ? 'primary' : 'secondary'}
              onPress={chooseAlternative}
            />
          )}
        </>
      }
    >
      {singleException && <Text>{describeException(singleException, formatTime)}</Text>}
      {singleException && <PendingRequestBanner exception={singleException} onSelect={setSelectedRequest} />}
      <FieldFrame label="Decision" errorMessage={fieldState.error?.message}>
        <ListCard>
          {decisions.map((decision) => (
            <OptionRow
              key={decision}
              role="radio"
              {...DECISIONS[decision]}
              isChecked={field.value === decision}
              onPress={() => field.onChange(decision)}
            />
          ))}
        </ListCard>
      </FieldFrame>
    </Sheet>
  );
}
