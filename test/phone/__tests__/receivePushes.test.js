import notifee, { EventType } from '@notifee/react-native';
import receivePushes from '../../../src/platform/push/receivePushes.js';
import { phone, settle } from '../support/fakePhone.js';
import PUSH from '../support/samplePush.js';

const TAP = { notification: { data: PUSH }, pressAction: { id: 'default' } };

const OBSERVERS = {
  foreground: jest.spyOn(notifee, 'onForegroundEvent'),
  background: jest.spyOn(notifee, 'onBackgroundEvent'),
};

const handler = jest.fn();

const announce = (where, type) => {
  const [observer] = OBSERVERS[where].mock.lastCall;
  return observer({ type, detail: TAP });
};

test("the token is the transport's, and there is none without a transport", async () => {
  const transport = { getToken: async () => 'a-token', onMessage: jest.fn() };

  expect(await receivePushes(transport).getToken()).toBe('a-token');
  expect(await receivePushes(null).getToken()).toBeNull();
});

test("only the fields of a push are passed on, and a vendor's other messages are not", async () => {
  const onMessage = jest.fn();
  receivePushes({ onMessage }).onMessage(handler);
  const [deliver] = onMessage.mock.lastCall;

  await deliver({ campaign: 'spring' });
  await deliver({ ...PUSH, vendorId: 7 });

  expect(handler.mock.calls).toEqual([[PUSH]]);
});

test.each(['foreground', 'background'])('in the %s a tap opens the push, and a swipe does not', async (where) => {
  receivePushes(null).onOpen(handler);

  await announce(where, EventType.DISMISSED);
  expect(handler).not.toHaveBeenCalled();

  await announce(where, EventType.PRESS);
  expect(handler.mock.calls).toEqual([[PUSH]]);
});

test('the tap that started the app waits for a handler, and opens once though it is reported twice', async () => {
  phone.initialNotification = TAP;
  const { onOpen } = receivePushes(null);
  await settle();

  onOpen(handler);
  await settle();
  expect(handler.mock.calls).toEqual([[PUSH]]);

  await announce('foreground', EventType.PRESS);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a tap between two handlers goes to the second alone', async () => {
  const { onOpen } = receivePushes(null);
  const earlier = jest.fn();
  const unsubscribe = onOpen(earlier);
  unsubscribe();

  await announce('background', EventType.PRESS);
  onOpen(handler);
  await settle();

  expect(earlier).not.toHaveBeenCalled();
  expect(handler.mock.calls).toEqual([[PUSH]]);
});

test('an old tap does not open again when the app is started from the recent apps', async () => {
  phone.initialNotification = { notification: TAP.notification };

  receivePushes(null).onOpen(handler);
  await settle();

  expect(handler).not.toHaveBeenCalled();
});
