import { TEST_LOGINS } from '../../dev/seed/testLogins';
import * as api from '../../src/services/generated/api';
import { test } from '../support/AppDriver';
import {
  buildDemoAccount,
  captureQueryStates,
  captureScreen,
  captureSheet,
  savePrintPreview,
} from '../support/screenshots';
import { createTestUser, createTestWorkplace } from '../support/testData';

test('overview and run for HR', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.hr));
  await captureQueryStates(app, 'onboarding-runs', () => app.openTab('Onboarding'));
  await app.pressButton(/^Ben Novak/);
  await captureScreen(app, 'onboarding-run');
  await app.pressButton(/^Upload your work permit/);
  await captureScreen(app, 'onboarding-step');
  await app.pressButton('Waive this step');
  await captureScreen(app, 'onboarding-waive');
  await app.pressButton('Close');
  await app.pressButton('Close');
  await app.pressByRole('radio', 'History');
  await captureScreen(app, 'onboarding-history');
  await app.pressButton('Back');
  await captureQueryStates(app, 'onboarding-closed-runs', () => app.pressButton(/^Completed/));
  await app.pressButton('Back');
  await app.pressByRole('radio', /^My steps/);
  await captureScreen(app, 'onboarding-hr-steps');
  await app.pressButton('New starter');
  await captureScreen(app, 'onboarding-person-picker');
  await app.pressButton(/^Amara Obi/);
  await captureScreen(app, 'onboarding-start');
  await app.pressButton('Close');
  await app.pressByRole('radio', 'Starters');
  await app.pressButton(/^Sofia Marin/);
  await app.pressButton('More actions');
  await captureScreen(app, 'onboarding-run-menu');
  await captureSheet(app, /^Cancel onboarding/, 'onboarding-cancel');
  await app.pressButton('More actions');
  await app.pressButton(/^Export as PDF/);
  await savePrintPreview(app, 'onboarding-record');
});

test('templates', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.hr));
  await app.openTab('Onboarding');
  await captureQueryStates(app, 'onboarding-templates', () => app.pressByRole('radio', 'Templates'));
  await app.pressButton(/^Front office starter/);
  await captureScreen(app, 'onboarding-template-menu');
  await app.pressButton(/^Edit/);
  await captureScreen(app, 'onboarding-template-form');
  await app.pressButton(/^Read and accept the handbook/);
  await captureScreen(app, 'onboarding-step-editor');
  await app.pressButton('Close');
  await app.pressButton('Add a step');
  await captureScreen(app, 'onboarding-step-kinds');
  await app.pressButton('Close');
  await captureSheet(app, /^Departments: /, 'onboarding-template-departments');
  await app.pressButton('Reorder');
  await app.getText('Everyone else').scrollIntoViewIfNeeded();
  await captureScreen(app, 'onboarding-template-reorder');
  await app.pressButton('Preview');
  await captureScreen(app, 'onboarding-template-preview');
});

test('checklist of a new hire', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS['new hire']));
  await captureScreen(app, 'onboarding-home');
  await captureQueryStates(app, 'onboarding-checklist', () => app.pressButton('Open your checklist'));
  await app.pressButton(/^Read and accept the handbook/);
  await captureScreen(app, 'onboarding-acknowledgement');
});

test('readiness for a manager', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.manager));
  await captureQueryStates(app, 'onboarding-readiness', () => app.pressButton('New starters'));
});

test('empty overview, forms and completion', async ({ app }) => {
  const { admin, employee } = await createTestWorkplace();
  const hr = await createTestUser(admin, 'Hana Sato', 'hr');
  await app.signIn(hr);
  await app.openTab('Onboarding');
  await captureScreen(app, 'onboarding-runs-empty');
  await app.pressByRole('radio', /^My steps/);
  await captureScreen(app, 'onboarding-hr-steps-empty');
  await app.signOut();

  const formStep = { owner: 'self', kind: 'profile_form' };
  const steps = [
    { ...formStep, title: 'Your details', profileSection: 'personal_details' },
    { ...formStep, title: 'Emergency contact', profileSection: 'emergency_contacts' },
  ];
  const template = await api.createOnboardingTemplate({ name: 'Bakery starter', steps }, hr.auth);
  await api.startOnboardingRun({ userId: employee.id, templateId: template.id }, hr.auth);
  await app.signIn(employee);
  await app.pressButton('Open your checklist');
  await app.pressButton('Fill in');
  await app.pressButton('Save details');
  await captureScreen(app, 'onboarding-details-form');
  await app.pickDateTime('Date of birth', '1999-04-02');
  await app.fillField('Phone', '040 123');
  await app.fillField('Address', 'Dock 1');
  await app.pressButton('Save details');
  await app.expectText('1 of 2');
  await app.pressButton('Fill in');
  await app.fillField('Name', 'Min Park');
  await app.fillField('Phone', '040 456');
  await captureScreen(app, 'onboarding-contact-form');
  await app.pressButton('Save contact');
  await app.expectText('All done, Eli!');
  await captureScreen(app, 'onboarding-completed');
});
