import { AndroidDefaults } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { openStorage } from '../../../src/platform/encryptedStorage.js';
import createPushChannel from '../../../src/platform/push/createPushChannel.js';
import { AUTHORIZATION, native, phone } from '../support/fakePhone.js';
import PUSH from '../support/samplePush.js';

const launch = async () => createPushChannel({ storage: await openStorage() });
const permissionAtLaunch = async () => (await launch()).getPermission();

test('the permission is undecided until it has been asked for', async () => {
  expect(await permissionAtLaunch()).toBe('undecided');
  expect(native.NotifeeApiModule.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['granted', AUTHORIZATION.authorized],
  ['denied', AUTHORIZATION.denied],
])('once %s it stays so at the next launch', async (permission, answer) => {
  phone.answerToPrompt = answer;

  expect(await (await launch()).requestPermission()).toBe(permission);
  expect(await permissionAtLaunch()).toBe(permission);
});

test("switched on and then off in the system's settings, it is denied", async () => {
  phone.authorization = AUTHORIZATION.authorized;
  expect(await permissionAtLaunch()).toBe('granted');

  phone.authorization = AUTHORIZATION.denied;
  expect(await permissionAtLaunch()).toBe('denied');
});

test('a push is shown with no sound and carries itself for the tap, until the tray is cleared', async () => {
  const channel = await launch();

  await channel.showLocal(PUSH);
  expect(phone.tray).toMatchObject([{ id: PUSH.id, title: PUSH.title, body: PUSH.body, data: PUSH }]);
  expect(phone.tray[0][Platform.OS]).not.toHaveProperty('sound');

  await channel.clearShown();
  expect(phone.tray).toEqual([]);
});

test("the link opens the system's settings for the app", async () => {
  await (await launch()).openSystemSettings();

  const open = Platform.OS === 'ios' ? Linking.openSettings : native.NotifeeApiModule.openNotificationSettings;
  expect(open).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('Android 12 has no prompt, so off means denied', async () => {
    phone.apiLevel = 32;

    expect(await permissionAtLaunch()).toBe('denied');
  });

  test('with only the Replies channel switched off, it is denied', async () => {
    Object.assign(phone, { authorization: AUTHORIZATION.authorized, channelBlocked: true });

    expect(await permissionAtLaunch()).toBe('denied');
  });

  test('a push goes to a still channel, and a tap on it opens the app', async () => {
    await (await launch()).showLocal(PUSH);

    const [{ id: channelId, vibration, sound }] = native.NotifeeApiModule.createChannel.mock.lastCall;
    expect({ vibration, sound }).toEqual({ vibration: false, sound: undefined });
    expect(phone.tray[0].android)
      .toMatchObject({ channelId, defaults: [AndroidDefaults.LIGHTS], pressAction: { launchActivity: 'default' } });
  });
}
