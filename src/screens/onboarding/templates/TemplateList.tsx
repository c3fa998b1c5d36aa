import { partition } from 'es-toolkit/array/partition';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useBottomPadding } from '../../../components/screen/TabBarContext';
import { useRefreshControl } from '../../../components/screen/useRefreshControl';
import { Section } from '../../../components/Section';
import type { OnboardingTemplate } from '../../../services/generated/api';
import { useOnboardingTemplates } from '../../../services/onboardingTemplates';
import { SPACING } from '../../../theme/tokens';
import { QueryView } from '../../common/QueryView';
import { useAppNavigation } from '../../routes';
import { TemplateRow } from './TemplateRow';

function TemplateSection({ label, templates }: { label: string; templates: OnboardingTemplate[] }) {
  if (templates.length === 0) return null;
  return (
    <Section label={label}>
      <ListCard>
        {templates.map((template) => (
          <TemplateRow key={template.id} template={template} />
        ))}
      </ListCard>
    </Section>
  );
}

export function TemplateList() {
  const navigation = useAppNavigation();
  const query = useOnboardingTemplates();
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.content, { paddingBottom }]}>
      <QueryView query={query}>
        {(templates) => {
          const [archivedTemplates, activeTemplates] = partition(
            templates,
            (template) => template.isArchived,
          );
          return (
            <>
              {activeTemplates.length === 0 && (
                <EmptyState
                  icon="list-outline"
                  title="No templates in use"
                  message="A template lists the steps that every new starter goes through."
                >
                  <Button
                    label="Create a template"
                    icon="add"
                    onPress={() => navigation.navigate('OnboardingTemplateForm', {})}
                  />
                </EmptyState>
              )}
              <TemplateSection label="In use" templates={activeTemplates} />
              <TemplateSection label="Archived" templates={archivedTemplates} />
            </>
          );
        }}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingHorizontal: SPACING.lg } });
