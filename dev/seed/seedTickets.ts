import { maxBy } from 'es-toolkit';
import { END_OF_DAY_TIME } from '../../src/screens/tickets/ticketDisplay';
import {
  createTicket,
  createTicketComment,
  getTicket,
  listTickets,
  setTicketStatus,
} from '../../src/services/generated/api';
import { addDaysToDate, buildInstant } from '../../src/utils/dates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/duration';
import { uploadDemoFile } from './demoFiles';
import type { DemoOrganization } from './demoOrganization';
import { DEMO_TICKETS, type DemoActivity, type DemoTicket } from './demoTickets';
import { runAtTime } from './seedServer';
import { TEST_LOGINS } from './testLogins';

const ACTIVITY_INTERVAL_MS = 23 * MINUTE_MS;
const MAX_TICKET_SET_AGE_MS = 3 * DAY_MS;

async function seedActivity(
  demo: DemoOrganization,
  ticketId: string,
  { username, ...activity }: DemoActivity,
) {
  const user = demo.getUser(username);
  if ('body' in activity) return createTicketComment(ticketId, activity, user.auth);
  const { buildProof, ...input } = activity;
  const proof = buildProof && (await uploadDemoFile(user, buildProof()));
  return setTicketStatus(ticketId, { ...input, proofKey: proof?.key }, user.auth);
}

async function seedTicket(
  demo: DemoOrganization,
  {
    creatorUsername,
    assigneeUsername,
    ageHours,
    dueInDays,
    buildAttachment,
    activities = [],
    ...details
  }: DemoTicket,
): Promise<void> {
  const creator = demo.getUser(creatorUsername);
  const createdAtMs = Date.now() - ageHours * HOUR_MS;
  const input = {
    ...details,
    assigneeId: assigneeUsername && demo.getUser(assigneeUsername).id,
    dueAt:
      dueInDays === undefined
        ? null
        : buildInstant(addDaysToDate(demo.today, dueInDays), END_OF_DAY_TIME, demo.timezone),
    attachmentKeys: buildAttachment && [(await uploadDemoFile(creator, buildAttachment())).key],
  };
  const { id } = await runAtTime(new Date(createdAtMs), () => createTicket(input, creator.auth));
  for (const [index, activity] of activities.entries()) {
    const time = new Date(createdAtMs + (index + 1) * ACTIVITY_INTERVAL_MS);
    await runAtTime(time, () => seedActivity(demo, id, activity));
  }
}

/** Replaces the demo tickets once they are stale, so that they are not all overdue. Other tickets stay. */
export async function seedTickets(demo: DemoOrganization): Promise<void> {
  const { auth } = demo.getUser(TEST_LOGINS.admin);
  const { items } = await listTickets({ limit: 500 }, auth);
  const seededTickets = items.filter(({ title }) => DEMO_TICKETS.some((ticket) => ticket.title === title));
  const newestTicket = maxBy(seededTickets, (ticket) => ticket.number);
  if (newestTicket) {
    const { createdAt } = await getTicket(newestTicket.id, auth);
    if (Date.now() - Date.parse(createdAt) < MAX_TICKET_SET_AGE_MS) return;
  }
  for (const { id, status } of seededTickets)
    if (status !== 'closed') await setTicketStatus(id, { status: 'closed' }, auth);
  for (const ticket of DEMO_TICKETS) await seedTicket(demo, ticket);
}
