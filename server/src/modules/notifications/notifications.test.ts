import { beforeEach, expect, it } from 'vitest';
import { createTestWorkplace, listTestNotifications } from '../../../test/factories.js';
import { dependencies, runPendingJobs, sentMails } from '../../../test/testServer.js';
import { createContext } from '../../context.js';
import { notifyUsers } from './notifyUsers.js';

let admin;
let employee;

beforeEach(async () => {
  ({ admin, employee } = await createTestWorkplace());
});

function sendNotification(users, overrides = {}) {
  const content = { title: 'Title', body: 'Body', subjectType: 'roster', ...overrides };
  return notifyUsers(
    createContext(dependencies),
    users.map((user) => user.id),
    content,
  );
}

const getUnreadCount = async (user) => (await user.get('/dashboard')).body.unreadNotificationCount;

it("lists a user's own notifications, newest first", async () => {
  await sendNotification([employee], { title: 'First' });
  await sendNotification([admin], { title: 'Other' });
  await sendNotification([employee], { title: 'Second' });
  expect(await listTestNotifications(employee)).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});

it('mails only the recipients that have an address', async () => {
  await sendNotification([admin, employee]);
  await runPendingJobs();
  expect(sentMails).toMatchObject([{ to: 'admin@example.com', subject: 'Title' }]);
});

it('delivers a deduplicationKey once', async () => {
  await sendNotification([employee], { deduplicationKey: 'key' });
  await sendNotification([employee], { deduplicationKey: 'key' });
  expect(await getUnreadCount(employee)).toBe(1);
});

it('leaves later notifications unread when marking earlier ones', async () => {
  for (const title of ['First', 'Second', 'Third']) await sendNotification([employee], { title });
  const [, second] = await listTestNotifications(employee);
  await employee.post('/notifications/read', { id: second.id, includesEarlier: true });
  expect(await getUnreadCount(employee)).toBe(1);
});

it("does not mark another user's notification", async () => {
  await sendNotification([employee]);
  const [{ id }] = await listTestNotifications(employee);
  await admin.post('/notifications/read', { id, includesEarlier: false });
  expect(await getUnreadCount(employee)).toBe(1);
});
