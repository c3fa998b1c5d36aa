import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { MenuSheet, type MenuItem } from '../../../components/sheet/MenuSheet';
import { showToast } from '../../../components/toast';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { OnboardingTemplate } from '../../../services/generated/api';
import { useSaveOnboardingTemplate } from '../../../services/onboardingTemplates';
import { formatCount, joinDetails } from '../../../utils/text';
import { useAction } from '../../common/useAction';
import { useAppNavigation } from '../../routes';
import { useDescribeDefaults } from './useDescribeDefaults';

export function TemplateRow({ template }: { template: OnboardingTemplate }) {
  const { name, steps, isArchived } = template;
  const navigation = useAppNavigation();
  const describeDefaults = useDescribeDefaults();
  const menu = useDisclosure();
  const saveTemplate = useSaveOnboardingTemplate(template.id);
  const archiveAction = useAction(async () => {
    await saveTemplate.mutateAsync({ ...template, isArchived: !isArchived });
    showToast(isArchived ? 'Template restored' : 'Template archived');
  });

  const items: MenuItem[] = [
    {
      label: 'Edit',
      detail: 'Steps, their order, and who it is for',
      icon: 'create-outline',
      onPress: () => navigation.navigate('OnboardingTemplateForm', { template }),
    },
    {
      label: 'Preview',
      detail: 'As a new starter sees it',
      icon: 'eye-outline',
      tone: 'sky',
      onPress: () => navigation.navigate('OnboardingTemplatePreview', { name, steps }),
    },
    {
      label: 'Duplicate',
      detail: 'Start a new template from this one',
      icon: 'copy-outline',
      tone: 'green',
      onPress: () =>
        navigation.navigate('OnboardingTemplateForm', { template: { name: `${name} (copy)`, steps } }),
    },
    {
      label: isArchived ? 'Restore' : 'Archive',
      detail: isArchived ? 'Offer it for new starters again' : 'Checklists in progress carry on',
      icon: 'archive-outline',
      tone: 'amber',
      onPress: archiveAction.onPress,
    },
  ];

  return (
    <>
      <ListRow
        title={name}
        detail={joinDetails(formatCount(steps.length, 'step'), !isArchived && describeDefaults(template))}
        leading={<IconBox icon="list-outline" tone={isArchived ? 'neutral' : 'indigo'} />}
        onPress={menu.open}
      />
      {menu.isOpen && <MenuSheet title={name} items={items} onClose={menu.close} />}
    </>
  );
}
