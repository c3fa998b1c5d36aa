import type { OnboardingTemplate } from '../../services/generated/api';
import type { StepDraft } from '../../validators/onboarding';

export type OnboardingTab = 'runs' | 'hrSteps' | 'templates';

export type OnboardingScreenParams = {
  Onboarding: { tab: OnboardingTab } | undefined;
  /** `stepOrder` is the step whose sheet is open. */
  OnboardingRun: { runId: string; stepOrder?: number };
  ClosedOnboardingRuns: undefined;
  /** A template without an id prefills a new one. */
  OnboardingTemplateForm: { template?: Partial<OnboardingTemplate> };
  OnboardingTemplatePreview: { name: string; steps: StepDraft[] };
  NewHires: undefined;
};
