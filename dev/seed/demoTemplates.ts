import type { OnboardingStepInput } from '../../src/services/generated/api';

const BEFORE_FIRST_SHIFT = { dueDayOffset: -1, isRequiredBeforeFirstShift: true };

export const HANDBOOK_LINES = [
  'Arrive in time to change before your shift starts.',
  'Call your manager before your shift if you are ill.',
  'What you learn about guests stays in the hotel.',
];

/** The steps of each department's template. */
export function buildDemoSteps(getDocumentTypeId: (name: string) => string, handbookKey: string) {
  const buildDocumentStep = (title: string, typeName: string): OnboardingStepInput => ({
    ...BEFORE_FIRST_SHIFT,
    title,
    owner: 'self',
    kind: 'document',
    documentTypeId: getDocumentTypeId(typeName),
  });
  const formStep = { ...BEFORE_FIRST_SHIFT, owner: 'self', kind: 'profile_form' } as const;
  const commonSteps: OnboardingStepInput[] = [
    { ...formStep, title: 'Your details', profileSection: 'personal_details' },
    { ...formStep, title: 'Emergency contact', profileSection: 'emergency_contacts' },
    buildDocumentStep('Signed contract', 'Employment contract'),
    buildDocumentStep('Upload your work permit', 'ID or work permit'),
    {
      ...BEFORE_FIRST_SHIFT,
      title: 'Read and accept the handbook',
      owner: 'self',
      kind: 'acknowledgement',
      fileKey: handbookKey,
      contentText: 'I have read the staff handbook, and I will follow it at work.',
    },
    {
      ...BEFORE_FIRST_SHIFT,
      title: 'Issue key card and uniform',
      owner: 'hr',
      instructions: 'Both are collected from the back office.',
    },
  ];
  const safetyStep: OnboardingStepInput = {
    title: 'Walk the fire exits',
    owner: 'self',
    dueDayOffset: 4,
    instructions: 'Ask a colleague to show you the exits and the assembly point.',
  };
  return {
    'Front office': [...commonSteps, safetyStep],
    Kitchen: [
      ...commonSteps,
      { ...buildDocumentStep('File the background check', 'Background check'), owner: 'hr' },
      {
        ...buildDocumentStep('Food hygiene certificate', 'Food hygiene certificate'),
        dueDayOffset: 2,
        isRequiredBeforeFirstShift: false,
      },
      safetyStep,
    ],
  } satisfies Record<string, OnboardingStepInput[]>;
}
