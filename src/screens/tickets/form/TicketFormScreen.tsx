import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTimeFormat } from '../../../auth/useTimeFormat';
import { FormScreen } from '../../../components/form/FormScreen';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { showToast } from '../../../components/toast';
import type { PickedFile } from '../../../device/FileAccess';
import type { TicketInput } from '../../../services/generated/api';
import { useCreateTicket, useUpdateTicket } from '../../../services/tickets';
import { ticketFormSchema } from '../../../validators/tickets';
import { DateField, TimeField } from '../../common/DateTimeFields';
import { useApiForm } from '../../common/useApiForm';
import type { ScreenProps } from '../../routes';
import { CATEGORY_ICONS, END_OF_DAY_TIME, getCategoryIcon } from '../ticketDisplay';
import { useCachedUpload } from '../useCachedUpload';
import { AssigneeField } from './AssigneeField';
import { AttachmentsField } from './AttachmentsField';

const CATEGORY_OPTIONS = [...CATEGORY_ICONS.keys()].map((category) => ({ value: category, label: category }));

export function TicketFormScreen({ route, navigation }: ScreenProps<'TicketForm'>) {
  const ticket = route.params?.ticket;
  // Every attempt sends the same id, so a retry creates nothing twice.
  const [id] = useState(() => ticket?.id ?? randomUUID());
  // Kept outside the form, which clones its values: uploads are cached by each file's identity.
  const [attachments, setAttachments] = useState<PickedFile[]>([]);
  const { buildInstant, getDate, getWallClockTime } = useTimeFormat();
  const upload = useCachedUpload();
  const createTicket = useCreateTicket();
  const updateTicket = useUpdateTicket(id);

  const submitNewTicket = async (input: TicketInput) => {
    const attachmentKeys = [];
    for (const file of attachments) {
      const key = await upload.sendFile(file);
      if (key === null) return;
      attachmentKeys.push(key);
    }
    const { number } = await createTicket.mutateAsync({ ...input, id, attachmentKeys });
    showToast(`Ticket ${number} created`);
    navigation.replace('Ticket', { ticketId: id });
  };

  const savedDueTime = ticket?.dueAt ? getWallClockTime(ticket.dueAt) : null;
  const form = useApiForm({
    schema: ticketFormSchema,
    defaultValues: {
      title: ticket?.title ?? '',
      category: ticket?.category ?? '',
      description: ticket?.description ?? '',
      assignee: null,
      dueDate: ticket?.dueAt ? getDate(ticket.dueAt) : null,
      dueTime: savedDueTime === END_OF_DAY_TIME ? null : savedDueTime,
    },
    async onSubmit({ assignee, dueDate, dueTime, ...values }) {
      const details = { ...values, dueAt: dueDate && buildInstant(dueDate, dueTime ?? END_OF_DAY_TIME) };
      if (!ticket) return submitNewTicket({ ...details, assigneeId: assignee?.id });
      await updateTicket.mutateAsync(details);
      showToast('Ticket saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  const [category, dueDate] = useWatch({ control, name: ['category', 'dueDate'] });

  return (
    <FormScreen
      title={ticket ? `Edit ticket ${ticket.number}` : 'New ticket'}
      form={{ ...form, isDirty: form.isDirty || attachments.length > 0 }}
      submitLabel={ticket ? 'Save ticket' : 'Create ticket'}
    >
      <TextField control={control} name="title" label="Title" placeholder="What needs doing?" />
      <SelectField
        control={control}
        name="category"
        label="Category"
        icon={getCategoryIcon(category).icon}
        options={CATEGORY_OPTIONS}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Where is it, and what happened? Optional."
        multiline
      />
      {!ticket && <AssigneeField control={control} name="assignee" label="Assign to" />}
      <DateField control={control} name="dueDate" label="Due date" isOptional />
      {dueDate !== null && (
        <TimeField
          control={control}
          name="dueTime"
          label="Due time"
          hint="Without a time, it is due by the end of the day."
          suggestedValue="12:00"
          isOptional
        />
      )}
      {!ticket && (
        <AttachmentsField
          files={attachments}
          upload={upload}
          isSubmitting={form.isSubmitting}
          onChange={setAttachments}
        />
      )}
    </FormScreen>
  );
}
