import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/form/FormSheet';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import type { QuizQuestionInput } from '../../../services/generated/api';
import {
  createCourseBodyModulesItemQuestionsItemOptionsMax as MAX_OPTION_COUNT,
  createCourseBodyModulesItemQuestionsItemOptionsMin as MIN_OPTION_COUNT,
} from '../../../services/generated/bodySchemas';
import { questionFormSchema } from '../../../validators/training';
import { useApiForm } from '../../common/useApiForm';

interface QuestionSheetProps {
  title: string;
  /** Undefined for a new question. */
  question: QuizQuestionInput | undefined;
  onSave: (question: QuizQuestionInput) => void;
  onClose: () => void;
}

export function QuestionSheet({ question, onSave, ...sheetProps }: QuestionSheetProps) {
  const form = useApiForm({
    schema: questionFormSchema,
    defaultValues: question ?? { text: '', options: ['', ''], correctOptionIndex: null },
    onSubmit: async (values) => onSave(values),
  });
  const { control, getValues, setValue } = form;
  const options = useWatch({ control, name: 'options' });

  const setOptions = (values: string[]) => setValue('options', values, { shouldDirty: true });
  const removeOption = (removedIndex: number) => {
    const correctIndex = getValues('correctOptionIndex');
    if (correctIndex !== null && correctIndex >= removedIndex)
      setValue('correctOptionIndex', correctIndex === removedIndex ? null : correctIndex - 1);
    setOptions(options.filter((_option, index) => index !== removedIndex));
    form.clearAllErrors();
  };

  return (
    <FormSheet {...sheetProps} form={form} submitLabel={question ? 'Update question' : 'Add to quiz'}>
      <TextField control={control} name="text" label="Question" multiline />
      {options.map((_option, index) => (
        <TextField
          key={index}
          control={control}
          name={`options.${index}`}
          label={`Answer ${index + 1}`}
          trailing={
            options.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="trash-outline"
                label={`Remove answer ${index + 1}`}
                variant="plain"
                onPress={() => removeOption(index)}
              />
            )
          }
        />
      ))}
      {options.length < MAX_OPTION_COUNT && (
        <Button
          label="Add answer"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => setOptions([...options, ''])}
        />
      )}
      <SelectField
        control={control}
        name="correctOptionIndex"
        label="Correct answer"
        icon="checkmark-circle-outline"
        options={options.map((option, index) => ({ value: index, label: option || `Answer ${index + 1}` }))}
      />
    </FormSheet>
  );
}
