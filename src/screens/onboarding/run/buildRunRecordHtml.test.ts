import { buildOnboardingRun, buildRunStep } from '../../../../dev/fake-api/onboardingFixtures';
import { buildRunRecordHtml } from './buildRunRecordHtml';

it('escapes every text that a user wrote', () => {
  const text = '<i>Tom & Co</i>';
  const step = buildRunStep({
    title: text,
    contentText: text,
    signedName: text,
    reason: text,
    doneAt: '2026-06-01T08:00:00Z',
  });
  const html = buildRunRecordHtml(
    buildOnboardingRun({ displayName: text, templateName: text, stepStates: [step] }),
    text,
    String,
  );
  expect(html).toContain('&lt;i&gt;Tom &amp; Co');
  expect(html).not.toContain('<i>');
});
