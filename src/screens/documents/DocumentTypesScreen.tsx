import { partition } from 'es-toolkit/array/partition';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { useDocumentTypes } from '../../services/documents';
import type { DocumentType } from '../../services/generated/api';
import { formatCount, joinDetails } from '../../utils/text';
import { QueryView } from '../common/QueryView';
import type { ScreenProps } from '../routes';
import { DOCUMENT_CATEGORIES } from './documentDisplay';

type TypeDraft = Partial<DocumentType> & Pick<DocumentType, 'name' | 'category' | 'requirement'>;

const SUGGESTED_TYPES: TypeDraft[] = [
  { name: 'Employment contract', category: 'contract', requirement: 'everyone' },
  { name: 'ID or work permit', category: 'identity', requirement: 'everyone', hasExpiry: true },
  { name: 'First aid certificate', category: 'certificate', requirement: 'optional', hasExpiry: true },
  { name: 'Background check', category: 'screening', requirement: 'optional', isVisibleToEmployee: false },
];

function describeType({
  requirement,
  jobTitleIds = [],
  hasExpiry,
  isVisibleToEmployee = true,
}: TypeDraft): string {
  const requirementText = {
    everyone: 'Everyone',
    job_titles: formatCount(jobTitleIds.length, 'job title'),
    optional: 'Optional',
  }[requirement];
  return joinDetails(requirementText, hasExpiry && 'Expires', !isVisibleToEmployee && 'HR only');
}

function groupTypes(types: DocumentType[]): [label: string, types: TypeDraft[]][] {
  const [archivedTypes, activeTypes] = partition(types, (type) => type.isArchived);
  const suggestedTypes = SUGGESTED_TYPES.filter(
    ({ name, category }) => !types.some((type) => type.category === category || type.name === name),
  );
  return [
    ['In use', activeTypes],
    ['Suggestions', suggestedTypes],
    ['Archived', archivedTypes],
  ];
}

export function DocumentTypesScreen({ navigation }: ScreenProps<'DocumentTypes'>) {
  const query = useDocumentTypes();
  const renderRow = (type: TypeDraft) => (
    <ListRow
      key={type.name}
      title={type.name}
      detail={describeType(type)}
      leading={
        <IconBox
          icon={DOCUMENT_CATEGORIES[type.category].icon}
          tone={type.id && !type.isArchived ? 'indigo' : 'neutral'}
        />
      }
      trailing={!type.id && <Icon name="add-circle" size={24} color="accent" />}
      onPress={() => navigation.navigate('DocumentTypeForm', { type })}
    />
  );
  return (
    <Screen
      title="Document types"
      subtitle="What you keep on file"
      actions={
        <IconButton
          icon="add"
          label="Add document type"
          variant="primary"
          onPress={() => navigation.navigate('DocumentTypeForm', {})}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(allTypes) =>
          groupTypes(allTypes).map(
            ([label, types]) =>
              types.length > 0 && (
                <Section key={label} label={label}>
                  <ListCard>{types.map(renderRow)}</ListCard>
                </Section>
              ),
          )
        }
      </QueryView>
    </Screen>
  );
}
