import { useState } from 'react';
import { FormSheet } from '../../../../components/form/FormSheet';
import { Sheet } from '../../../../components/sheet/Sheet';
import { ListSkeleton } from '../../../../components/Skeleton';
import type { HrRecord, OnboardingProfileInput } from '../../../../services/generated/api';
import { useHrRecord } from '../../../../services/hrRecords';
import { emergencyContactFormSchema } from '../../../../validators/hr';
import { personalDetailsFormSchema } from '../../../../validators/onboarding';
import { LoadError } from '../../../common/QueryErrors';
import { useApiForm } from '../../../common/useApiForm';
import { ContactFields } from '../../../hr/fields/ContactFields';
import {
  buildEmergencyContactValues,
  EmergencyContactFields,
} from '../../../hr/fields/EmergencyContactFields';
import { LegalIdentityFields } from '../../../hr/fields/LegalIdentityFields';
import { pickChangedValues } from '../../../hr/record/useRecordForm';
import { StepContent } from '../../StepContent';
import type { StepFormProps } from './stepActionProps';

type ProfileFormProps = StepFormProps & { record: HrRecord };

function PersonalDetailsSheet({ record, step, onSubmit, onClose }: ProfileFormProps) {
  // Only the fields that differ from it are sent, which keeps HR's concurrent changes.
  const [initialRecord] = useState(record);
  const form = useApiForm({
    schema: personalDetailsFormSchema,
    defaultValues: {
      legalName: record.legalName ?? record.displayName,
      dateOfBirth: record.dateOfBirth,
      phone: record.phone ?? '',
      personalEmail: record.personalEmail ?? '',
      address: record.address ?? '',
    },
    onSubmit: (values) =>
      onSubmit({ profile: pickChangedValues<OnboardingProfileInput>(values, initialRecord) }),
  });
  return (
    <FormSheet
      title={step.title}
      subtitle="Saved to your HR record"
      form={form}
      submitLabel="Save details"
      onClose={onClose}
    >
      <StepContent step={step} />
      <LegalIdentityFields control={form.control} />
      <ContactFields control={form.control} isOwnRecord />
    </FormSheet>
  );
}

function EmergencyContactSheet({ record, step, onSubmit, onClose }: ProfileFormProps) {
  const [firstContact, ...otherContacts] = record.emergencyContacts;
  const form = useApiForm({
    schema: emergencyContactFormSchema,
    defaultValues: buildEmergencyContactValues(firstContact),
    onSubmit: (contact) => onSubmit({ profile: { emergencyContacts: [contact, ...otherContacts] } }),
  });
  return (
    <FormSheet
      title={step.title}
      subtitle="HR and your managers see this. Add more under My record."
      form={form}
      submitLabel="Save contact"
      onClose={onClose}
    >
      <StepContent step={step} />
      <EmergencyContactFields control={form.control} onSubmit={form.submit} />
    </FormSheet>
  );
}

/** Starts from the HR record, so that nothing is typed twice. */
export function ProfileSheet(props: StepFormProps) {
  const query = useHrRecord(props.run.userId);
  const Form =
    props.step.profileSection === 'emergency_contacts' ? EmergencyContactSheet : PersonalDetailsSheet;
  if (query.data) return <Form {...props} record={query.data} />;
  return (
    <Sheet title={props.step.title} onClose={props.onClose}>
      {query.isError ? <LoadError error={query.error} onRetry={query.refetch} /> : <ListSkeleton />}
    </Sheet>
  );
}
