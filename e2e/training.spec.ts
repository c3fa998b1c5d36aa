import { expect } from '@playwright/test';
import { buildDemoPdf } from '../dev/seed/demoFiles';
import { readDemoMedia } from '../dev/seed/demoMedia';
import * as api from '../src/services/generated/api';
import { test } from './support/AppDriver';
import { createTestUser, createTestWorkplace } from './support/testData';
import { answerQuiz, fillMediaModule, fillQuizQuestion, playVideoToEnd } from './support/trainingSteps';

const VIDEO = readDemoMedia('extinguisher.mp4');
let hr, employee;

test.beforeEach(async () => {
  const workplace = await createTestWorkplace();
  employee = workplace.employee;
  hr = await createTestUser(workplace.admin, 'Hana Sato', 'hr');
});

async function publishMediaCourse(file) {
  const { key } = await api.uploadMedia({ file }, hr.auth);
  const modules = [{ kind: 'video', title: 'Using an extinguisher', mediaKey: key }];
  const { id } = await api.createCourse(
    {
      title: 'Fire safety',
      description: null,
      roles: ['employee'],
      jobTitleIds: [],
      userIds: [],
      daysToComplete: 7,
      modules,
    },
    hr.auth,
  );
  return api.publishCourse(id, hr.auth);
}

test('a training video is unavailable offline and stays incomplete', async ({ app, page }) => {
  const course = await publishMediaCourse(VIDEO);
  await app.signIn(employee);
  await app.expectText('Fire safety');

  await test.step('a course that was never opened', async () => {
    await app.setDeviceState({ isOffline: true });
    await app.pressButton(/^Fire safety/);
    await app.expectText('Available when online');
  });
  await test.step('a course that was opened before', async () => {
    await app.setDeviceState({ isOffline: false });
    await app.expectText('Play');
    await app.pressButton('Back');
    await app.setDeviceState({ isOffline: true });
    await app.pressButton(/^Fire safety/);
    await app.expectText('Available when online');
    await expect(page.getByRole('button', { name: 'Mark complete' })).toBeDisabled();
  });
  expect((await api.getCourse(course.id, employee.auth)).modules[0].isCompleted).toBe(false);
});

test('HR writes a course and an employee completes it, with its onboarding step', async ({ app, page }) => {
  test.slow();
  const template = await api.createOnboardingTemplate(
    { name: 'Baker', steps: [{ title: 'Issue key card', owner: 'hr' }] },
    hr.auth,
  );
  const run = await api.startOnboardingRun({ userId: employee.id, templateId: template.id }, hr.auth);

  await test.step('HR writes and publishes it', async () => {
    await app.signIn(hr);
    await app.pressButton('Courses');
    await app.pressButton('Write a course');
    await app.fillField('Title', 'Fire safety');
    await fillMediaModule(app, 'Video or audio', 'Using an extinguisher', 'extinguisher.mp4', VIDEO);
    await app.pressButton('Add to course');
    await fillMediaModule(
      app,
      'Document',
      'Evacuation plan',
      'plan.pdf',
      buildDemoPdf('Evacuation plan', []),
    );
    await app.pressButton('Add to course');
    await fillQuizQuestion(app);
    await app.pressButton('Add to quiz');
    await app.pressButton('Add to course');
    await app.pressButton('Save draft');
    await app.pressButton('Publish course');
    await app.pressButton('Publish');
    await app.expectText('Eli Park');
  });

  await test.step('HR adds it to an onboarding run', async () => {
    await app.returnToTabs();
    await app.openTab('Onboarding');
    await app.pressButton(/Eli Park/);
    await app.pressButton('More actions');
    await app.pressButton(/^Add a step/);
    await app.pressButton(/^Course/);
    await app.fillField('Title', 'Take the fire course');
    await app.selectOption('Course', 'Fire safety');
    await app.pressButton('Save step');
    await app.expectText('Take the fire course');
    await app.signOut();
  });

  await test.step('the employee takes it', async () => {
    await app.signIn(employee);
    await app.pressButton('Open your checklist');
    await app.pressButton('Open the course');
    await playVideoToEnd(app);
    expect(await page.locator('video').getAttribute('src')).toContain(`${process.env.API_URL}/media/`);
    await app.pressButton('Mark complete');
    await app.pressButton('Open document');
    await app.pressButton('Close PDF preview');
    await app.pressButton('Mark complete');
    await app.pressButton('Start quiz');
    await answerQuiz(app, ['At the smoke']);
    await app.pressButton('Try again');
    await answerQuiz(app, ['At the base']);
    await app.pressButton('Back to the course');
    await app.pressButton('Mark complete');
    await app.expectText('You have finished this course');
    await app.signOut();
  });

  await test.step('HR sees who has finished', async () => {
    await app.signIn(hr);
    await app.pressButton('Courses');
    await app.pressButton(/^Fire safety/);
    await app.pressButton('Finished: 1');
    await app.expectText('Eli Park');
    await app.returnToTabs();
    await app.openTab('People');
    await app.pressButton(/Eli Park/);
    await expect(page.getByRole('button', { name: /^Fire safety Completed/ })).toBeVisible();
  });
  expect((await api.getOnboardingRun(run.id, hr.auth)).stepStates[1]).toMatchObject({
    kind: 'course',
    status: 'done',
  });
});

test('an audio module plays from the server', async ({ app }) => {
  await publishMediaCourse(readDemoMedia('alarm.m4a'));
  await app.signIn(employee);
  await app.pressButton(/^Fire safety/);
  await app.pressButton('Play');
  await app.pressButton('Mark complete');
  await app.expectText('You have finished this course');
});

test('an altered media link is refused', async () => {
  const course = await publishMediaCourse(VIDEO);
  const { url } = await api.getMediaLink(course.modules[0].mediaKey, employee.auth);
  const fetchStatus = async (path) => (await fetch(process.env.API_URL + path)).status;
  expect(await fetchStatus(url)).toBe(200);
  expect(await fetchStatus(url.replace('expires=', 'expires=9'))).toBe(403);
});
