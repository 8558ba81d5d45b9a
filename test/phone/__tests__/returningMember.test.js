import { screen } from '@testing-library/react-native';
import { native, phone } from '../support/fakePhone.js';
import leaveSignedIn from '../support/leaveSignedIn.js';
import openWindow from '../support/openWindow.js';
import PUSH from '../support/samplePush.js';
import { FIREBASE_API_KEY } from '../support/settings.js';

jest.mock('@env', () => require('../support/settings.js'), { virtual: true });

test('started offline by a tap on a push, the app is still signed in and goes to that room', async () => {
  await leaveSignedIn(PUSH.userId, FIREBASE_API_KEY);
  native.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  phone.initialNotification = { notification: { data: PUSH }, pressAction: { id: 'default' } };

  require('../../../index.js');
  await openWindow();

  expect(await screen.findByText('This room is locked')).toBeOnTheScreen();
});
