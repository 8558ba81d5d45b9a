import { screen } from '@testing-library/react-native';
import { getApps } from 'firebase/app';
import openWindow from '../support/openWindow.js';

jest.mock('@env', () => ({ FIREBASE_PROJECT_ID: 'demo-release', CONTACT_EMAIL: '' }), { virtual: true });

test('a release names the settings that it was built without', async () => {
  require('../../../index.js');
  await openWindow();

  expect(screen.getByText('Set FIREBASE_API_KEY, CONTACT_EMAIL in .env, then build the app again.')).toBeOnTheScreen();
  expect(getApps()).toEqual([]);
});
