import { Banner } from '../../../components/Banner';
import { Card, ListCard } from '../../../components/Card';
import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { CourseDefinition } from '../../../services/generated/api';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatRoles } from '../../common/roles';
import { ModuleDraftRow } from '../editor/ModuleDraftRow';

function describeAudience({ roles, jobTitleIds, assignees }: CourseDefinition): string {
  const audience = joinDetails(
    formatRoles(roles),
    jobTitleIds.length > 0 && formatCount(jobTitleIds.length, 'job title'),
    assignees.length > 0 && formatCount(assignees.length, 'named person', 'named people'),
  );
  return audience || 'Only as an onboarding step';
}

function StatusBanner({ course }: { course: CourseDefinition }) {
  if (course.status === 'archived')
    return (
      <Banner
        tone="neutral"
        icon="archive-outline"
        message="Nobody can take this course. It stays on the record of those who finished it."
      />
    );
  const message =
    course.modules.length > 0
      ? 'Learners cannot see this course until you publish it.'
      : 'Edit this course and add a module before you publish it.';
  return <Banner tone="amber" icon="eye-off-outline" message={message} />;
}

/** A draft or an archived course, which has no learners to list. */
export function UnpublishedCourse({ course }: { course: CourseDefinition }) {
  const { daysToComplete, description, modules } = course;
  return (
    <>
      <StatusBanner course={course} />
      <ListCard>
        <ListRow
          title="Who takes it"
          detail={describeAudience(course)}
          leading={<IconBox icon="people-outline" tone="indigo" />}
        />
        <ListRow
          title="Time to complete"
          detail={daysToComplete ? formatCount(daysToComplete, 'day') : 'No due date'}
          leading={<IconBox icon="calendar-outline" tone="green" />}
        />
      </ListCard>
      {modules.length > 0 && (
        <Section label="Modules">
          <ListCard>
            {modules.map((module) => (
              <ModuleDraftRow key={module.id} module={module} />
            ))}
          </ListCard>
        </Section>
      )}
      {description ? (
        <Section label="Description">
          <Card>
            <Text color="secondary">{description}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
