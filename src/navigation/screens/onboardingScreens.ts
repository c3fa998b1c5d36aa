import type { OnboardingScreenParams } from '../../screens/onboarding/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const ONBOARDING_SCREENS: ScreenTable<keyof OnboardingScreenParams> = {};
