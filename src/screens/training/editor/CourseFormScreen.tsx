import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { showToast } from '../../../components/toast';
import { useSaveCourse } from '../../../services/courses';
import { courseFormSchema } from '../../../validators/training';
import { useApiForm } from '../../common/useApiForm';
import type { ScreenProps } from '../../routes';
import { AudienceFields } from './AudienceFields';
import { ModulesField } from './ModulesField';

export function CourseFormScreen({ route, navigation }: ScreenProps<'CourseForm'>) {
  const { course } = route.params;
  const saveCourse = useSaveCourse(course);
  const form = useApiForm({
    schema: courseFormSchema,
    defaultValues: {
      title: course?.title ?? '',
      description: course?.description ?? '',
      roles: course?.roles ?? ['employee'],
      jobTitleIds: course?.jobTitleIds ?? [],
      userIds: course?.assignees ?? [],
      daysToComplete: course ? String(course.daysToComplete ?? '') : '14',
      modules: course?.modules ?? [],
    },
    onSubmit: async (input) => {
      const { id } = await saveCourse.mutateAsync(input);
      showToast('Course saved');
      navigation.popTo('CourseOverview', { courseId: id });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={course ? 'Edit course' : 'New course'}
      subtitle={course?.status === 'published' ? 'Learners see changes when you save' : undefined}
      form={form}
      submitLabel={course ? 'Save changes' : 'Save draft'}
    >
      <TextField control={control} name="title" label="Title" placeholder="Such as Fire safety" />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What people will learn"
        multiline
      />
      <ModulesField control={control} name="modules" label="Modules" />
      <TextField
        control={control}
        name="daysToComplete"
        label="Days to complete"
        hint="From the day someone gets the course. Leave it empty for no due date."
        keyboardType="number-pad"
        returnKeyType="done"
      />
      <AudienceFields control={control} />
    </FormScreen>
  );
}
