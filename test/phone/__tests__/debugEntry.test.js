import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import openWindow from '../support/openWindow.js';

jest.mock('@env', () => ({ SEENROOM_PORT_OFFSET: '20' }), { virtual: true });

test('a debug build asks the Functions emulator on the computer for its sign-in code', async () => {
  require('../../../dev/phone/index.js');
  await openWindow();

  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'viewer@seenroom.example');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  await screen.findByRole('button', { name: 'Try again' });

  const host = Platform.select({ ios: '127.0.0.1', android: '10.0.2.2' });
  expect(fetch).toHaveBeenCalledWith(expect.stringContaining(`http://${host}:5021/demo-seenroom/`), expect.anything());
});
