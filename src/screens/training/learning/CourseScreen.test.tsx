import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { fakeDeviceStore } from '../../../../dev/device/fakeDeviceStore';
import { buildErrorFault } from '../../../../dev/fake-api/FakeApi';
import {
  buildCourse,
  buildMediaModule,
  COURSE_ID,
  MEDIA_KEY,
  MODULE_ID,
} from '../../../../dev/fake-api/trainingFixtures';
import { fakeMediaPlayers } from '../../../../test/fakeMediaPlayer';
import {
  expectText,
  pressButton,
  pressByRole,
  renderSignedInApp,
  setDeviceState,
} from '../../../../test/renderApp';
import { startTestPhone } from '../../../../test/testPhone';
import { MINUTE_MS } from '../../../utils/duration';
import { MEGABYTE } from '../../../utils/files';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const LINK_ROUTE = `GET /media/${MEDIA_KEY}/link`;
const COMPLETE_ROUTE = `POST /courses/${COURSE_ID}/modules/${MODULE_ID}/complete`;
const ATTEMPT_ROUTE = `POST /courses/${COURSE_ID}/modules/${MODULE_ID}/attempts`;
let phone;

const setLinkSignature = (signature) =>
  phone.api.setResponse(LINK_ROUTE, { url: `/media/${MEDIA_KEY}?signature=${signature}` });
const getCompleteButton = () => screen.getByRole('button', { name: 'Mark complete' });

async function openCourse(module) {
  const course = buildCourse(module);
  phone = await startTestPhone();
  phone.api.setResponse(`GET /users/${phone.api.state.profile.id}/courses`, { items: [course] });
  phone.api.setResponse(`GET /courses/${COURSE_ID}`, course);
  phone.api.setResponse(COMPLETE_ROUTE, buildCourse({ ...module, isCompleted: true }));
  setLinkSignature('first');
  await renderSignedInApp(phone);
  await pressButton('Training');
  await pressButton('Start course');
  await expectText('Your progress');
}

async function waitForPlayer(index) {
  await waitFor(() => expect(fakeMediaPlayers[index].emitter.eventNames()).not.toEqual([]));
  return fakeMediaPlayers[index];
}

function emitEvent(player, [eventName, payload]) {
  act(() => void player.emitter.emit(eventName, payload));
}

afterEach(() => jest.restoreAllMocks());

const VIDEO_EVENTS = {
  loaded: ['statusChange', { status: 'readyToPlay' }],
  position: ['timeUpdate', { currentTime: 42 }],
  error: ['statusChange', { status: 'error' }],
  end: ['playToEnd'],
};
const AUDIO_EVENTS = {
  loaded: ['playbackStatusUpdate', { isLoaded: true, currentTime: 0 }],
  position: ['playbackStatusUpdate', { currentTime: 42 }],
  error: ['playbackStatusUpdate', { error: 'Source error', currentTime: 0 }],
  end: ['playbackStatusUpdate', { didJustFinish: true }],
};

describe.each([
  ['video/mp4', VIDEO_EVENTS],
  ['audio/mpeg', AUDIO_EVENTS],
])('playback of %s', (mime, events) => {
  let player;

  beforeEach(async () => {
    await openCourse(buildMediaModule(mime));
    await pressButton('Play');
    player = await waitForPlayer(0);
    emitEvent(player, events.loaded);
    emitEvent(player, events.position);
  });

  it('enables completion at the end', async () => {
    expect(getCompleteButton()).toBeDisabled();
    emitEvent(player, events.end);
    await pressButton('Mark complete');
    await expectText('Course completed');
  });

  it('renews an expired link and resumes at the same position', async () => {
    setLinkSignature('second');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10 * MINUTE_MS);
    emitEvent(player, events.error);
    const newPlayer = await waitForPlayer(1);
    emitEvent(newPlayer, events.loaded);
    await waitFor(() =>
      expect(newPlayer).toMatchObject({
        url: expect.stringMatching(/^http.*second$/),
        currentTime: 42,
        playing: true,
      }),
    );
  });

  it('does not renew a new link that fails', async () => {
    emitEvent(player, events.error);
    await expectText('Available when online');
    expect(phone.api.listRequestBodies(LINK_ROUTE)).toHaveLength(1);
  });
});

describe('unavailable media', () => {
  it('completes nothing while offline', async () => {
    await openCourse(buildMediaModule());
    setDeviceState({ isOffline: true });
    await expectText('Available when online');
    expect(getCompleteButton()).toBeDisabled();
  });

  it.each([
    ['video/mp4', 'Play'],
    ['application/pdf', 'Open document'],
  ])('completes nothing when the link request for %s fails', async (mime, buttonName) => {
    await openCourse(buildMediaModule(mime));
    phone.api.queueFaults(LINK_ROUTE, buildErrorFault(500, 'internal_error'));
    await pressButton(buttonName);
    await expectText('Available when online');
    expect(getCompleteButton()).toBeDisabled();
  });

  it('loads the video on a retry', async () => {
    await openCourse(buildMediaModule());
    phone.api.queueFaults(LINK_ROUTE, buildErrorFault(500, 'internal_error'));
    await pressButton('Play');
    await pressButton('Try again');
    expect((await waitForPlayer(0)).url).toContain(MEDIA_KEY);
  });
});

describe('documents', () => {
  it('previews a small PDF in the app', async () => {
    await openCourse(buildMediaModule('application/pdf'));
    phone.api.setResponse(`GET /media/${MEDIA_KEY}`, '%PDF');
    await pressButton('Open document');
    await waitFor(() => expect(getCompleteButton()).toBeEnabled());
    expect(fakeDeviceStore.getState().openedPdf.base64).toBe(btoa('%PDF'));
  });

  it('opens a large PDF in the browser', async () => {
    await openCourse(buildMediaModule('application/pdf', 200 * MEGABYTE));
    await pressButton('Open document');
    await waitFor(() => expect(openURL).toHaveBeenCalledWith(expect.stringContaining('signature=first')));
  });
});

describe('quiz', () => {
  const questions = [
    { text: 'First?', options: ['Yes', 'No'] },
    { text: 'Second?', options: ['Left', 'Right'] },
  ];

  beforeEach(async () => {
    await openCourse({
      ...buildMediaModule(),
      kind: 'quiz',
      media: null,
      quiz: { passMark: 80, questions, bestScore: null, isPassed: false },
    });
    phone.api.setResponse(ATTEMPT_ROUTE, { correctCount: 1, score: 50, isPassed: false });
    await pressButton('Start quiz');
    await pressByRole('radio', 'No');
    await pressButton('Next');
    await pressByRole('radio', 'Left');
  });

  it('keeps the answers when sending fails', async () => {
    phone.api.queueFaults(ATTEMPT_ROUTE, buildErrorFault(500, 'internal_error'));
    await pressButton('Send answers');
    await expectText(/^The server had a problem/);
    await pressButton('Send answers');
    await expectText('1 of 2 correct. The pass mark is 80%.');
    expect(phone.api.listRequestBodies(ATTEMPT_ROUTE)[1]).toEqual({ optionIndexes: [1, 0] });
  });

  it('starts a retake without answers', async () => {
    await pressButton('Send answers');
    await pressButton('Try again');
    expect(await screen.findByRole('radio', { name: 'No' })).not.toBeChecked();
  });
});
