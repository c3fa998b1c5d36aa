import { fakeDevice } from '../dev/device/fakeDevice';
import { FakeApi } from '../dev/fake-api/FakeApi';
import { FAKE_QR_CHECKPOINT } from '../dev/fake-api/fixtures';
import { AuthController } from '../src/auth/AuthController';
import { buildQrPayload } from '../src/offline/qrPayload';

export const QR_PAYLOAD = buildQrPayload(FAKE_QR_CHECKPOINT);

const startedPhones = [];

afterEach(async () => {
  for (const phone of startedPhones.splice(0)) await phone.stop();
});

/** The app without its UI, connected to a fake API of its own. */
class TestPhone {
  api = new FakeApi();

  get session() {
    return this.auth.store.getState().session;
  }

  /** Discards everything in memory and restores the app from storage. */
  async restart() {
    await this.auth?.dispose();
    this.apiUrl ??= await this.api.start();
    this.auth = new AuthController(fakeDevice.secureStore, this.apiUrl);
    await this.auth.restoreSession();
  }

  async stop() {
    this.api.stop();
    await this.auth.dispose();
  }

  signIn() {
    return this.auth.signIn({ orgCode: 'harbor', identifier: 'maya.chen', password: 'password' });
  }

  recordEvent(type) {
    return this.session.recordEvent(
      type,
      type.startsWith('check_') ? { method: 'qr', value: QR_PAYLOAD } : null,
    );
  }

  listPendingEvents() {
    return this.auth.queue.store.getState().events.filter((event) => event.syncState === 'pending');
  }
}

export async function startTestPhone() {
  const phone = new TestPhone();
  await phone.restart();
  startedPhones.push(phone);
  return phone;
}
