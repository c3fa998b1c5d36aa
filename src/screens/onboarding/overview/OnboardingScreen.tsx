import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import type { Option } from '../../../components/OptionRow';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOnboardingCounts } from '../../../services/onboardingRuns';
import { SPACING } from '../../../theme/tokens';
import type { ScreenProps } from '../../routes';
import type { OnboardingTab } from '../screenParams';
import { NewHireSheet } from '../start/NewHireSheet';
import { TemplateList } from '../templates/TemplateList';
import { HrStepList } from './HrStepList';
import { OpenRunList } from './OpenRunList';

export function OnboardingScreen({ route, navigation }: ScreenProps<'Onboarding'>) {
  const tab = route.params?.tab ?? 'runs';
  const { data: counts } = useOnboardingCounts();
  const newHireSheet = useDisclosure();
  const tabs: Option<OnboardingTab>[] = [
    { value: 'runs', label: 'Starters' },
    { value: 'hrSteps', label: counts?.hrStepCount ? `My steps · ${counts.hrStepCount}` : 'My steps' },
    { value: 'templates', label: 'Templates' },
  ];
  const addAction =
    tab === 'templates'
      ? { label: 'New template', onPress: () => navigation.navigate('OnboardingTemplateForm', {}) }
      : { label: 'New starter', onPress: newHireSheet.open };

  return (
    <ScreenFrame
      title="Onboarding"
      subtitle={counts && `${counts.openCount} in progress`}
      actions={<IconButton icon="add" variant="primary" {...addAction} />}
    >
      <Column style={styles.tabs}>
        <SegmentedControl
          options={tabs}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </Column>
      {tab === 'runs' && <OpenRunList onAdd={newHireSheet.open} />}
      {tab === 'hrSteps' && <HrStepList />}
      {tab === 'templates' && <TemplateList />}
      {newHireSheet.isOpen && <NewHireSheet onClose={newHireSheet.close} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
