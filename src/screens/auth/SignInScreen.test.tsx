import { screen } from '@testing-library/react-native';
import { expectText, fillField, pressButton, renderApp, setDeviceState } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

let phone;

beforeEach(async () => {
  phone = await startTestPhone();
  renderApp(phone);
  await fillField('Organization code', ' harbor ');
  await fillField('E-mail or username', 'maya.chen');
});

it('marks an empty field and sends no request', async () => {
  await pressButton('Sign in');
  await expectText('Required');
  expect(phone.api.requests).toEqual([]);
});

it('keeps the input when the server is unreachable', async () => {
  setDeviceState({ isOffline: true });
  await fillField('Password', 'secret');
  await pressButton('Sign in');
  await expectText(/^No connection/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
});

it('requests a code for a forgotten password and then asks for it', async () => {
  await pressButton('Forgot your password?');
  await pressButton('E-mail me a code');
  await expectText('Enter your code');
  expect(phone.api.listRequestBodies('POST /auth/code-requests')).toEqual([
    { orgCode: 'harbor', identifier: 'maya.chen' },
  ]);
});

it('requires a new password after a sign-in by code', async () => {
  phone.api.state.profile.mustChoosePassword = true;
  await pressButton('Use a one-time code');
  await fillField('One-time code', '12345678');
  await pressButton('Sign in');
  await expectText('Choose a password');
  expect(screen.queryByRole('tab')).toBeNull();
});
