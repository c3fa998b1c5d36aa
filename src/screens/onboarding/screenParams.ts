export type OnboardingScreenParams = Record<never, never>;
