import { useStore } from 'zustand';
import type { AuthController } from '../../src/auth/AuthController';
import { showToast } from '../../src/components/toast';
import { describeError } from '../../src/services/errorMessages';
import { fakeDeviceStore, type FakeDeviceSwitches } from '../device/fakeDeviceStore';
import { DEMO_ORG_CODE, DEMO_PASSWORD, TEST_LOGINS } from '../seed/testLogins';

const SWITCHES: [keyof FakeDeviceSwitches, string][] = [
  ['isOffline', 'Offline'],
  ['isNfcMissing', 'No NFC hardware'],
  ['isNfcDisabled', 'NFC switched off'],
  ['isCameraDenied', 'Camera permission denied'],
];

export function ControlPanels({ auth }: { auth: AuthController }) {
  const state = useStore(fakeDeviceStore);

  const toggleSwitch = (key: keyof FakeDeviceSwitches) => {
    fakeDeviceStore.setState({ [key]: !state[key], openedSettings: null });
    void auth.queryClient.invalidateQueries();
  };

  const switchUser = async (identifier: string) => {
    await auth.signOut();
    await auth
      .signIn({ orgCode: DEMO_ORG_CODE, identifier, password: DEMO_PASSWORD })
      .catch((error: unknown) => showToast(describeError(error), 'error'));
  };

  return (
    <>
      <section className="preview-panel preview-collapsible">
        <h2>Phone</h2>
        {SWITCHES.map(([key, label]) => (
          <label key={key}>
            {label}
            <input type="checkbox" role="switch" checked={state[key]} onChange={() => toggleSwitch(key)} />
          </label>
        ))}
        {state.openedSettings && <output>A phone would now open its {state.openedSettings} settings.</output>}
      </section>
      <section className="preview-panel preview-collapsible">
        <h2>Test logins</h2>
        <span>
          Organization {DEMO_ORG_CODE}, password {DEMO_PASSWORD}
        </span>
        {Object.entries(TEST_LOGINS).map(([role, username]) => (
          <button key={role} onClick={() => void switchUser(username)}>
            {role}: {username}
          </button>
        ))}
      </section>
    </>
  );
}
