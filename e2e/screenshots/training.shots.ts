import { readDemoMedia } from '../../dev/seed/demoMedia';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { test } from '../support/AppDriver';
import { buildDemoAccount, captureQueryStates, captureScreen, captureSheet } from '../support/screenshots';
import { createTestUser, createTestWorkplace } from '../support/testData';
import { answerQuiz, fillMediaModule, fillQuizQuestion, playVideoToEnd } from '../support/trainingSteps';

test('taking a course', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.employee));
  await captureQueryStates(app, 'training', () => app.pressButton('Training'));
  await captureQueryStates(app, 'training-course', () => app.pressButton('Continue'));
  await playVideoToEnd(app);
  await captureScreen(app, 'training-video');
  await app.setDeviceState({ isOffline: true });
  await captureScreen(app, 'training-video-offline');
  // Leaves the video first, because reconnecting would restart it and the browser rejects an interrupted `play()`.
  await app.pressButton(/^Know the alarm/);
  await app.setDeviceState({ isOffline: false });
  await app.pressButton('Play');
  await app.expectText('0:04');
  await captureScreen(app, 'training-audio');
  await app.pressButton(/^Check your knowledge/);
  await app.pressButton('Start quiz');
  await app.pressByRole('radio', 'Raise the alarm');
  await captureScreen(app, 'training-quiz');
});

test('following courses', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.hr));
  await captureQueryStates(app, 'training-courses', () => app.pressButton('Courses'));
  await captureQueryStates(app, 'training-learners', () => app.pressButton(/^Food hygiene/));
  await app.pressButton('More actions');
  await captureScreen(app, 'training-course-menu');
  await app.pressButton(/^Preview/);
  await app.pressButton(/^Check your knowledge/);
  await captureScreen(app, 'training-preview');
  await app.pressButton('Start quiz');
  await answerQuiz(app, ['5 seconds', 'On the bottom shelf']);
  await app.expectText('Not quite yet');
  await captureScreen(app, 'training-quiz-failed');
  await app.pressButton('Try again');
  await answerQuiz(app, ['20 seconds', 'On the bottom shelf']);
  await app.expectText('You passed');
  await captureScreen(app, 'training-quiz-passed');
});

test('writing a course', async ({ app }) => {
  const { admin } = await createTestWorkplace();
  await app.signIn(await createTestUser(admin, 'Hana Sato', 'hr'));
  await app.pressButton('Training');
  await captureScreen(app, 'training-empty');
  await app.pressButton('Back');
  await app.pressButton('Courses');
  await captureScreen(app, 'training-courses-empty');
  await app.pressButton('Write a course');
  await app.fillField('Title', 'Fire safety');
  await fillMediaModule(
    app,
    'Video or audio',
    'Using an extinguisher',
    'extinguisher.mp4',
    readDemoMedia('extinguisher.mp4'),
  );
  await captureScreen(app, 'training-media-sheet');
  await app.pressButton('Add to course');
  await fillQuizQuestion(app);
  await captureScreen(app, 'training-question-sheet');
  await app.pressButton('Add to quiz');
  await captureScreen(app, 'training-quiz-sheet');
  await app.pressButton('Add to course');
  await captureScreen(app, 'training-form');
  await captureSheet(app, 'Add module', 'training-module-kinds');
  await captureSheet(app, /^Move or remove Using/, 'training-module-menu');
  await captureSheet(app, /^Roles: /, 'training-roles-sheet');
  await app.pressButton(/^Also these people/);
  await app.pressByRole('checkbox', 'Mia Torres');
  await captureScreen(app, 'training-people-sheet');
  await app.pressButton('Done');
  await app.pressButton('Save draft');
  await app.expectText('Publish course');
  await captureScreen(app, 'training-draft');
});

test('training in an HR record', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.hr));
  await app.openTab('People');
  await app.pressButton(/Ivo Lang/);
  await app.getText('Welcome to Harbor').scrollIntoViewIfNeeded();
  await captureScreen(app, 'training-record');
});
