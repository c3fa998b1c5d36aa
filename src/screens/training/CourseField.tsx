import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../components/form/fieldProps';
import { SelectField } from '../../components/form/SelectField';
import { ListSkeleton } from '../../components/Skeleton';
import { usePublishedCourses } from '../../services/courses';
import { QueryView } from '../common/QueryView';

/** Chooses a published course. */
export function CourseField<Values extends FieldValues>(props: FieldProps<Values, string | number | null>) {
  return (
    <QueryView query={usePublishedCourses()} skeleton={<ListSkeleton rowCount={1} />}>
      {(courses) => (
        <SelectField
          {...props}
          icon="school-outline"
          hint={courses.length === 0 ? 'There are none yet. Publish one under Courses on Home.' : undefined}
          options={courses.map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
    </QueryView>
  );
}
