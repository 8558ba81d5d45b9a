import { screen } from '@testing-library/react-native';
import { getApps } from 'firebase/app';
import { native } from '../support/fakePhone.js';
import openWindow from '../support/openWindow.js';

jest.mock('@env', () => require('../support/settings.js'), { virtual: true });

test("a fresh install opens on Welcome, set for the operator's project, asking and sending nothing", async () => {
  require('../../../index.js');
  await openWindow();

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Seenroom' })).toBeOnTheScreen();
  expect(getApps().map(({ options }) => options)).toEqual([{ apiKey: 'a-key', projectId: 'demo-release' }]);
  expect(native.NotifeeApiModule.requestPermission).not.toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
});
