import { NewHiresScreen } from '../../screens/onboarding/NewHiresScreen';
import { ClosedRunsScreen } from '../../screens/onboarding/overview/ClosedRunsScreen';
import { OnboardingScreen } from '../../screens/onboarding/overview/OnboardingScreen';
import { OnboardingRunScreen } from '../../screens/onboarding/run/OnboardingRunScreen';
import type { OnboardingScreenParams } from '../../screens/onboarding/screenParams';
import { TemplateFormScreen } from '../../screens/onboarding/templates/TemplateFormScreen';
import { TemplatePreviewScreen } from '../../screens/onboarding/templates/TemplatePreviewScreen';
import type { ScreenTable } from '../screenDefinition';

export const ONBOARDING_SCREENS: ScreenTable<keyof OnboardingScreenParams> = {
  Onboarding: {
    component: OnboardingScreen,
    permissions: ['onboarding.manage'],
    entry: { label: 'Onboarding', icon: 'rocket-outline', selectedIcon: 'rocket', tone: 'indigo' },
  },
  OnboardingRun: { component: OnboardingRunScreen },
  ClosedOnboardingRuns: { component: ClosedRunsScreen, permissions: ['onboarding.manage'] },
  OnboardingTemplateForm: { component: TemplateFormScreen, permissions: ['onboarding.manage'] },
  OnboardingTemplatePreview: { component: TemplatePreviewScreen, permissions: ['onboarding.manage'] },
  NewHires: {
    component: NewHiresScreen,
    permissions: ['schedule.edit'],
    entry: { label: 'New starters', icon: 'rocket-outline', tone: 'amber' },
  },
};
