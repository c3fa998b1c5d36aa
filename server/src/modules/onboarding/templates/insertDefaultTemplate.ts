import type { Context } from '../../../context.js';
import { getSingleRow } from '../../../db/queries.js';
import { onboardingTemplates, onboardingTemplateSteps } from '../../../db/schema/onboarding.js';
import { buildStepDefinition } from '../buildStepDefinition.js';
import type { StepInput } from '../stepSchemas.js';

const BEFORE_FIRST_SHIFT = { dueDayOffset: -1, isRequiredBeforeFirstShift: true };

/** Has no document step, because a new organization has no document types. */
const DEFAULT_STEPS: StepInput[] = [
  {
    ...BEFORE_FIRST_SHIFT,
    title: 'Fill in your details',
    owner: 'self',
    kind: 'profile_form',
    profileSection: 'personal_details',
  },
  {
    ...BEFORE_FIRST_SHIFT,
    title: 'Add an emergency contact',
    owner: 'self',
    kind: 'profile_form',
    profileSection: 'emergency_contacts',
  },
  {
    ...BEFORE_FIRST_SHIFT,
    title: 'Read how we record time',
    owner: 'self',
    kind: 'acknowledgement',
    contentText: [
      'Check in when you start work and check out when you finish, by scanning the code or tag at your workplace. Record your breaks on the Clock.',
      'Only ever check in for yourself. If you forget a scan or a time is wrong, ask for a correction in the app.',
    ].join('\n\n'),
  },
  { ...BEFORE_FIRST_SHIFT, title: 'Check the contract and right to work', owner: 'hr' },
  {
    title: 'Give a welcome and safety tour',
    owner: 'hr',
    instructions: 'Show the exits, the first aid kit and where to check in.',
  },
  { title: 'Hold the first-week review', owner: 'hr', dueDayOffset: 6 },
];

export async function insertDefaultTemplate({ db }: Context, orgId: string): Promise<void> {
  const { id: templateId } = getSingleRow(
    await db
      .insert(onboardingTemplates)
      .values({ orgId, name: 'New starter', departmentIds: [], jobTitleIds: [], isFallback: true })
      .returning(),
  );
  await db
    .insert(onboardingTemplateSteps)
    .values(
      DEFAULT_STEPS.map((step, index) => ({ ...buildStepDefinition(orgId, index + 1, step), templateId })),
    );
}
