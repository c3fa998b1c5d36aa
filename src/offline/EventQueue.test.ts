import { EventQueue } from './EventQueue';

const USER_ID = 'user-1';

async function loadQueue() {
  const queue = new EventQueue();
  await queue.load();
  return queue;
}

const enqueueEvent = (queue, id, deviceTime = '2026-06-01T08:00:00Z') =>
  queue.enqueueEvent({ id, userId: USER_ID, deviceTime });
const listEventIds = (queue) => queue.listEvents(USER_ID).map((event) => event.id);

it("restores the recording order after the phone's clock was set back", async () => {
  const queue = await loadQueue();
  await enqueueEvent(queue, 'first', '2026-06-01T09:00:00Z');
  await enqueueEvent(queue, 'second', '2026-06-01T08:00:00Z');
  expect(listEventIds(await loadQueue())).toEqual(['first', 'second']);
});

it('orders an event after those recorded before a restart', async () => {
  const queue = await loadQueue();
  await enqueueEvent(queue, 'first');
  await enqueueEvent(queue, 'second');
  await enqueueEvent(await loadQueue(), 'third');
  expect(listEventIds(await loadQueue())).toEqual(['first', 'second', 'third']);
});

it("does not list another user's event", async () => {
  const queue = await loadQueue();
  await queue.enqueueEvent({ id: 'first', userId: 'other-user' });
  expect(listEventIds(queue)).toEqual([]);
});

it('does not list a pending event as acknowledged', async () => {
  const queue = await loadQueue();
  await enqueueEvent(queue, 'first');
  expect(queue.listAcknowledgedEvents(USER_ID)).toEqual([]);
});

it('discards the scanned secret when it saves an outcome', async () => {
  const queue = await loadQueue();
  await queue.enqueueEvent({ id: 'first', userId: USER_ID, secret: 'qr-secret' });
  await queue.saveOutcomes([{ id: 'first', syncState: 'synced', rejectReason: null }]);
  expect((await loadQueue()).listEvents(USER_ID)).toMatchObject([{ secret: null }]);
});
