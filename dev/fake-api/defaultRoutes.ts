import { createHash, randomUUID } from 'node:crypto';
import type {
  ClockResponse,
  CachedCheckpointPage,
  ClockSnapshot,
  EventBatch,
  EventBatchResult,
  EventInput,
  EventResult,
  RejectReason,
  Tokens,
} from '../../src/services/generated/api';
import {
  buildClockSnapshot,
  buildDashboard,
  buildProfile,
  FAKE_NFC_CHECKPOINT,
  FAKE_QR_CHECKPOINT,
} from './fixtures';

export function createFakeState() {
  return {
    profile: buildProfile(),
    snapshot: buildClockSnapshot(),
    checkpoints: [FAKE_QR_CHECKPOINT, FAKE_NFC_CHECKPOINT],
    /** Clear it to expire every token. */
    validTokens: new Set<string>(),
    /** In order of first arrival. */
    events: new Map<string, EventInput & EventResult>(),
    /** Applied to each new event. */
    rejectReason: null as RejectReason | null,
    serverClockOffsetMs: 0,
  };
}

type FakeState = ReturnType<typeof createFakeState>;

function issueTokens(state: FakeState): Tokens {
  const tokens = {
    userId: state.profile.id,
    accessToken: randomUUID(),
    refreshToken: randomUUID(),
    eventSyncToken: randomUUID(),
  };
  state.validTokens.add(tokens.accessToken).add(tokens.eventSyncToken);
  return tokens;
}

function storeEvents({ events, rejectReason }: FakeState, batch: EventBatch): EventBatchResult {
  const outcome = {
    syncState: rejectReason ? 'rejected' : 'synced',
    rejectReason,
    shiftId: null,
    serverTime: new Date().toISOString(),
  } as const;
  const results = batch.events.map((event) => events.get(event.id) ?? { ...event, ...outcome });
  for (const result of results) events.set(result.id, result);
  return { results };
}

function getClockSnapshot({ snapshot, events, serverClockOffsetMs }: FakeState): ClockSnapshot {
  const storedEvents = [...events.values()].map(
    ({ id, type, deviceTime, syncState, rejectReason, shiftId, serverTime, method = null }) => ({
      id,
      type,
      syncState,
      rejectReason,
      shiftId,
      serverTime,
      method,
      occurredAt: deviceTime,
      checkpointLabel: null,
      review: null,
    }),
  );
  return {
    ...snapshot,
    serverTime: new Date(Date.now() + serverClockOffsetMs).toISOString(),
    events: [...snapshot.events, ...storedEvents],
  };
}

function listCachedCheckpoints({ checkpoints }: FakeState): CachedCheckpointPage {
  const items = checkpoints.map(({ secret, ...checkpoint }) => ({
    ...checkpoint,
    secretDigest: createHash('sha256').update(secret).digest('hex'),
  }));
  return { items, nextCursor: null };
}

export function buildDefaultRoutes(state: FakeState): Record<string, (body: unknown) => unknown> {
  return {
    'POST /auth/login': () => issueTokens(state),
    'POST /auth/refresh': () => issueTokens(state),
    'POST /auth/logout': () => null,
    'POST /auth/code-requests': () => null,
    'PUT /auth/password': () => null,
    'GET /me': () => state.profile,
    'GET /dashboard': () => buildDashboard(),
    'GET /shifts': () => ({ items: state.snapshot.shifts, nextCursor: null }),
    'GET /checkpoints/cache': () => listCachedCheckpoints(state),
    'GET /attendance/clock': (): ClockResponse => ({
      ...getClockSnapshot(state),
      checkpoints: listCachedCheckpoints(state).items,
    }),
    'POST /attendance/events': (body) => storeEvents(state, body as EventBatch),
  };
}
