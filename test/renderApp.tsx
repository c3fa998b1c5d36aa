import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { fakeDevice } from '../dev/device/fakeDevice';
import { fakeDeviceStore } from '../dev/device/fakeDeviceStore';
import { App } from '../src/App';

export function renderApp(phone) {
  render(<App device={fakeDevice} auth={phone.auth} />);
}

export async function renderSignedInApp(phone) {
  await phone.signIn();
  renderApp(phone);
  await screen.findByRole('tab', { name: 'Home' });
}

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export function setDeviceState(state) {
  act(() => fakeDeviceStore.setState(state));
}

export async function simulateScans(...values) {
  await waitFor(() => expect(fakeDeviceStore.getState().scanListener).not.toBeNull());
  const { onValue } = fakeDeviceStore.getState().scanListener;
  for (const value of values) onValue(value);
}
