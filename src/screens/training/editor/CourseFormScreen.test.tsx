import { waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../../../dev/fake-api/fixtures';
import { COURSE_ID } from '../../../../dev/fake-api/trainingFixtures';
import { simulateFilePick } from '../../../../test/pickFile';
import {
  expectText,
  fillField,
  pressButton,
  pressByRole,
  renderSignedInApp,
} from '../../../../test/renderApp';
import { startTestPhone } from '../../../../test/testPhone';
import { MEGABYTE } from '../../../utils/files';

const UPDATE_ROUTE = `PUT /courses/${COURSE_ID}`;
const QUESTION = { text: 'Which one?', options: ['A', 'B', 'C'], correctOptionIndex: 2 };
const COURSE = {
  id: COURSE_ID,
  version: 3,
  status: 'draft',
  title: 'Fire safety',
  description: null,
  roles: ['employee'],
  jobTitleIds: [],
  assignees: [],
  daysToComplete: null,
  modules: ['First quiz', 'Second quiz'].map((title, index) => ({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    kind: 'quiz',
    title,
    mediaKey: null,
    media: null,
    passMark: 80,
    questions: [QUESTION],
  })),
};
let phone;

beforeEach(async () => {
  const learnerCounts = { pendingCount: 0, overdueCount: 0, completedCount: 0 };
  phone = await startTestPhone();
  phone.api.state.profile = buildProfile({
    roles: ['hr'],
    permissions: ['training.manage'],
    organizationWidePermissions: ['training.manage'],
  });
  phone.api.setResponse('GET /courses', {
    items: [{ ...COURSE, moduleCount: 2, learnerCounts }],
    nextCursor: null,
  });
  phone.api.setResponse(`GET /courses/${COURSE_ID}/definition`, COURSE);
  phone.api.setResponse(UPDATE_ROUTE, COURSE);
  await renderSignedInApp(phone);
  await pressButton('Courses');
  await pressButton(/Fire safety/);
  await pressButton('Edit course');
});

async function saveCourse() {
  await pressButton('Save changes');
  await waitFor(() => expect(phone.api.listRequestBodies(UPDATE_ROUTE)).toHaveLength(1));
  return phone.api.listRequestBodies(UPDATE_ROUTE)[0];
}

it('saves reordered modules with their ids', async () => {
  await pressButton('Move or remove Second quiz');
  await pressButton('Move up');
  expect(await saveCourse()).toMatchObject({
    version: 3,
    modules: [{ id: COURSE.modules[1].id }, { id: COURSE.modules[0].id }],
  });
});

it('keeps the correct answer when an earlier answer is removed', async () => {
  await pressButton(/^First quiz/);
  await pressButton(/^1\. Which one/);
  await pressButton('Remove answer 1');
  await pressButton('Update question');
  await pressButton('Update module');
  expect((await saveCourse()).modules[0].questions).toEqual([
    { ...QUESTION, options: ['B', 'C'], correctOptionIndex: 1 },
  ]);
});

it('saves a named person', async () => {
  const person = { id: '00000000-0000-4000-8000-000000000009', displayName: 'Eli Park' };
  phone.api.setResponse('GET /course-assignees', { items: [person], nextCursor: null });
  await pressButton(/^Also these people/);
  await pressByRole('checkbox', 'Eli Park');
  await pressButton('Done');
  expect((await saveCourse()).userIds).toEqual([person.id]);
});

it('refuses a file over 500 MB without uploading it', async () => {
  await pressButton('Add module');
  await pressButton(/^Video or audio/);
  await fillField('Module title', 'Long film');
  await pressButton('Choose a file');
  await simulateFilePick({ name: 'film.mp4', mime: 'video/mp4', size: 501 * MEGABYTE });
  await expectText('film.mp4');
  await pressButton('Add to course');
  await expectText('Choose a file of up to 500 MB');
  expect(phone.api.listRequestBodies('POST /media')).toEqual([]);
});
