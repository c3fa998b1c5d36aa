import { buildErrorFault } from '../../../../dev/fake-api/FakeApi';
import { buildProfile } from '../../../../dev/fake-api/fixtures';
import { buildOnboardingTemplate, buildRunStep } from '../../../../dev/fake-api/onboardingFixtures';
import {
  expectText,
  fillField,
  pressButton,
  pressByRole,
  renderSignedInApp,
} from '../../../../test/renderApp';
import { startTestPhone } from '../../../../test/testPhone';

const TEMPLATE = buildOnboardingTemplate({
  isFallback: true,
  steps: [buildRunStep(), buildRunStep({ order: 2, title: 'Meet the team' })],
});
const PUT_ROUTE = `PUT /onboarding/templates/${TEMPLATE.id}`;
const POST_ROUTE = 'POST /onboarding/templates';
let phone;

beforeEach(async () => {
  phone = await startTestPhone();
  phone.api.state.profile = buildProfile({ roles: ['hr'], permissions: ['onboarding.manage'] });
  phone.api.setResponse('GET /onboarding/templates', { items: [TEMPLATE], nextCursor: null });
  phone.api.setResponse(PUT_ROUTE, TEMPLATE);
  phone.api.setResponse(POST_ROUTE, TEMPLATE);
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Onboarding');
  await pressByRole('radio', 'Templates');
  await pressButton(/2 steps/);
});

async function saveTemplate() {
  await pressButton('Save template');
  await expectText('Template saved');
}

it('saves reordered steps with their new order', async () => {
  await pressButton(/^Edit/);
  await pressButton('Reorder');
  await pressButton('Move up: Meet the team');
  await saveTemplate();
  expect(phone.api.listRequestBodies(PUT_ROUTE)).toMatchObject([
    {
      steps: [
        { order: 1, title: 'Meet the team' },
        { order: 2, title: 'Collect uniform' },
      ],
    },
  ]);
});

it('duplicates the steps without the defaults', async () => {
  await pressButton(/^Duplicate/);
  await saveTemplate();
  expect(phone.api.listRequestBodies(POST_ROUTE)).toMatchObject([
    { name: 'New starter (copy)', isFallback: false, steps: TEMPLATE.steps },
  ]);
});

it("replaces another user's edit only after showing the conflict", async () => {
  phone.api.queueFaults(PUT_ROUTE, buildErrorFault(409, 'stale_template'));
  await pressButton(/^Edit/);
  await pressButton('Save template');
  await expectText(/Someone else has changed this template/);
  await saveTemplate();
  expect(phone.api.listRequestBodies(PUT_ROUTE).map(({ version }) => version)).toEqual([1, undefined]);
});

it('asks for the content of an acknowledgement', async () => {
  await pressButton(/^Edit/);
  await pressButton('Add a step');
  await pressButton(/^Read and accept/);
  await fillField('Title', 'Handbook');
  await pressButton('Save step');
  await expectText('Write a text or add a PDF');
});
