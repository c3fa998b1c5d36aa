import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import type { FieldProps } from '../../../components/form/fieldProps';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { ListRow } from '../../../components/ListRow';
import type { QuizQuestionInput } from '../../../services/generated/api';
import { replaceItem } from '../../../utils/arrays';
import { quizModuleFormSchema } from '../../../validators/training';
import { useApiForm } from '../../common/useApiForm';
import { EditableList } from './EditableList';
import type { ModuleSheetProps } from './moduleSheetProps';
import { QuestionSheet } from './QuestionSheet';

const DEFAULT_PASS_MARK = 80;

function QuestionsField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, QuizQuestionInput[]>) {
  const { field, fieldState } = useController({ control, name });
  const questions: QuizQuestionInput[] = field.value;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const saveQuestion = (index: number, question: QuizQuestionInput) => {
    field.onChange(replaceItem(questions, index, question));
    setEditedIndex(null);
  };

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <EditableList
        items={questions}
        getTitle={(question) => question.text}
        renderRow={({ text, options, correctOptionIndex }, index) => (
          <ListRow title={`${index + 1}. ${text}`} detail={`Correct: ${options[correctOptionIndex]}`} />
        )}
        onEdit={(_question, index) => setEditedIndex(index)}
        onChange={field.onChange}
      />
      <Button
        label="Add question"
        icon="add"
        variant="secondary"
        onPress={() => setEditedIndex(questions.length)}
      />
      {editedIndex !== null && (
        <QuestionSheet
          title={`Question ${editedIndex + 1}`}
          question={questions[editedIndex]}
          onSave={(question) => saveQuestion(editedIndex, question)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </FieldFrame>
  );
}

export function QuizModuleSheet({ module, onSave, onClose }: ModuleSheetProps) {
  const form = useApiForm({
    schema: quizModuleFormSchema,
    defaultValues: {
      title: module.title,
      passMark: String(module.passMark ?? DEFAULT_PASS_MARK),
      questions: module.questions,
    },
    onSubmit: async (values) => onSave({ ...module, ...values }),
  });
  return (
    <FormSheet
      title="Quiz"
      form={form}
      submitLabel={module.title ? 'Update module' : 'Add to course'}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label="Module title"
        placeholder="Such as Check your knowledge"
      />
      <TextField
        control={form.control}
        name="passMark"
        label="Pass mark (%)"
        hint="People can retake the quiz as often as they need."
        keyboardType="number-pad"
        returnKeyType="done"
      />
      <QuestionsField control={form.control} name="questions" label="Questions" />
    </FormSheet>
  );
}
