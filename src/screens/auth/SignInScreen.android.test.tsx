import { act } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { expectText, pressButton, renderApp } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(async () => {
  jest.spyOn(BackHandler, 'exitApp').mockClear();
  renderApp(await startTestPhone());
});

it.each(['Use a one-time code', 'Forgot your password?'])(
  'returns to the password form on Back after "%s"',
  async (buttonName) => {
    await pressButton(buttonName);
    pressBackButton();
    await expectText('Welcome to Shiftmark');
    expect(BackHandler.exitApp).not.toHaveBeenCalled();
  },
);

it('exits the app on Back from the password form', async () => {
  await expectText('Welcome to Shiftmark');
  pressBackButton();
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});
