import { waitFor } from '@testing-library/react-native';
import { expectText, pressButton, renderSignedInApp } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

const NOTIFICATION = {
  id: 7,
  title: 'Ivo Lang: Work permit expires today',
  body: 'Valid until 1 June 2026.',
  subjectType: 'employee_documents',
  subjectId: 'user-2',
  subjectDate: null,
  createdAt: '2026-06-01T08:05:00Z',
  readAt: null,
};
const READ_ROUTE = 'POST /notifications/read';
let api;

beforeEach(async () => {
  const phone = await startTestPhone();
  api = phone.api;
  api.setResponse('GET /notifications', { items: [NOTIFICATION], nextCursor: null });
  api.setResponse(READ_ROUTE, null);
  await renderSignedInApp(phone);
  await pressButton(/^Inbox/);
});

it('opens the documents of the user that an item names', async () => {
  api.setResponse('GET /hr/user-2/documents', {
    displayName: 'Ivo Lang',
    canUpload: true,
    canReview: true,
    items: [],
  });
  await pressButton(/Work permit expires today/);
  await expectText('Ivo Lang');
});

it.each([
  [/Work permit expires today/, false],
  ['Mark all as read', true],
])('marks as read on %s with includesEarlier=%s', async (buttonName, includesEarlier) => {
  await pressButton(buttonName);
  await waitFor(() => expect(api.listRequestBodies(READ_ROUTE)).toEqual([{ id: 7, includesEarlier }]));
});
