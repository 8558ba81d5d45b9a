import { AppState } from 'react-native';
import { watchConnectivity, watchForeground } from '../../../src/platform/signals.js';
import { moveAppTo, reportNetwork, settle } from '../support/fakePhone.js';

test('a system prompt over the app does not count as leaving it', () => {
  const listener = jest.fn();
  watchForeground().subscribe(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(moveAppTo);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an app that was woken in the background stays up to date with nobody listening', () => {
  AppState.currentState = 'background';
  const foreground = watchForeground();
  const listener = jest.fn();
  const unsubscribe = foreground.subscribe(listener);
  expect(foreground.current()).toBe(false);

  unsubscribe();
  moveAppTo('active');

  expect(foreground.current()).toBe(true);
  expect(listener).not.toHaveBeenCalled();
});

test('connectivity changes when the network goes or comes, not when its kind does, and polls nobody', async () => {
  const listener = jest.fn();
  watchConnectivity().subscribe(listener);
  await settle();

  reportNetwork({ type: 'cellular', isConnected: true });
  reportNetwork({ type: 'unknown', isConnected: null });
  reportNetwork({ type: 'none', isConnected: false });
  reportNetwork({ type: 'wifi', isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(fetch).not.toHaveBeenCalled();
});
