import { expect } from '@playwright/test';
import { chooseFile } from './files';

/** Leaves the module's sheet open. */
export async function fillMediaModule(app, kindLabel, title, fileName, blob) {
  await app.pressButton('Add module');
  await app.pressButton(new RegExp(`^${kindLabel}`));
  await app.fillField('Module title', title);
  await chooseFile(app, 'Choose a file', fileName, blob);
  await app.expectText(fileName);
}

/** Leaves the question's sheet open. The correct answer is "At the base". */
export async function fillQuizQuestion(app) {
  await app.pressButton('Add module');
  await app.pressButton(/^Quiz/);
  await app.fillField('Module title', 'Check your knowledge');
  await app.pressButton('Add question');
  await app.fillField('Question', 'Where do you aim?');
  await app.fillField('Answer 1', 'At the smoke');
  await app.fillField('Answer 2', 'At the flames');
  await app.pressButton('Add answer');
  await app.fillField('Answer 3', 'At the base');
  await app.selectOption('Correct answer', 'At the base');
}

export async function answerQuiz(app, answers) {
  for (const [index, answer] of answers.entries()) {
    await app.pressByRole('radio', answer);
    await app.pressButton(index === answers.length - 1 ? 'Send answers' : 'Next');
  }
}

export async function playVideoToEnd(app) {
  await app.pressButton('Play');
  await expect(app.page.locator('video')).toHaveJSProperty('ended', true, { timeout: 30_000 });
}
