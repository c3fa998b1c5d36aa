import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { OptionRow } from '../../../components/OptionRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { formatCount, joinDetails } from '../../../utils/text';
import { QueryView } from '../../common/QueryView';
import { findDefaultTemplate } from './findDefaultTemplate';
import type { TemplateSelectionProps } from './useTemplateSelection';

export function TemplateOptions({
  selection,
  job,
  onSelect,
}: TemplateSelectionProps & { onSelect: (templateId: string) => void }) {
  const { query, templates } = selection;
  const defaultId = findDefaultTemplate(templates, job)?.id;
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {() =>
        templates.length === 0 ? (
          <Banner
            tone="sky"
            icon="information-circle"
            message="There are no templates. Create one under Onboarding first."
          />
        ) : (
          <ListCard>
            {templates.map(({ id, name, steps }) => (
              <OptionRow
                key={id}
                role="radio"
                label={name}
                detail={joinDetails(formatCount(steps.length, 'step'), id === defaultId && 'Suggested')}
                isChecked={id === selection.getTemplate(job)?.id}
                onPress={() => onSelect(id)}
              />
            ))}
          </ListCard>
        )
      }
    </QueryView>
  );
}
