import { buildOnboardingTemplate } from '../../../../dev/fake-api/onboardingFixtures';
import { findDefaultTemplate } from './findDefaultTemplate';

const TEMPLATES = [
  buildOnboardingTemplate({ name: 'Everyone', isFallback: true }),
  buildOnboardingTemplate({ name: 'Kitchen', departmentIds: ['kitchen'] }),
  buildOnboardingTemplate({ name: 'Cook', jobTitleIds: ['cook'] }),
];

it.each([
  ['cook', 'kitchen', 'Cook'],
  ['porter', 'kitchen', 'Kitchen'],
  [null, null, 'Everyone'],
])('for jobTitleId=%s and departmentId=%s, returns %s', (jobTitleId, departmentId, expectedName) => {
  expect(findDefaultTemplate(TEMPLATES, { jobTitleId, departmentId }).name).toBe(expectedName);
});
