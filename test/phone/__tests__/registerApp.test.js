import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert, AppState, Platform, Text } from 'react-native';
import { openStorage } from '../../../src/platform/encryptedStorage.js';
import registerApp from '../../../src/platform/registerApp.js';
import { moveAppTo, native, phone, settle } from '../support/fakePhone.js';
import leaveSignedIn from '../support/leaveSignedIn.js';
import openWindow from '../support/openWindow.js';
import PUSH from '../support/samplePush.js';

const App = jest.fn(({ platform }) => <Text>{platform.storage.get('draft') ?? 'Nothing saved'}</Text>);
const connect = jest.fn();

const start = (options) => registerApp(App, { connect, listing: {}, pushTransport: null, ...options });
const handedPlatform = () => App.mock.lastCall[0].platform;

test('a push that wakes the app is shown with no screen, though it arrives before the storage has opened', async () => {
  await leaveSignedIn(PUSH.userId, 'a-key');
  AppState.currentState = 'background';
  const onMessage = jest.fn();

  start({ pushTransport: { onMessage } });
  const [deliver] = onMessage.mock.lastCall;
  await deliver(PUSH);

  expect(phone.tray).toMatchObject([{ title: PUSH.title, body: PUSH.body }]);
  expect(App).not.toHaveBeenCalled();
});

test("the app is told of this installation, this version and this phone's store", async () => {
  start({ listing: { contactEmail: 'hello@seenroom.example', appStoreId: '123', playStoreId: 'app.seenroom' } });
  await openWindow();

  expect(handedPlatform().device).toEqual({ installationId: 'dd96dec43fb81c97', os: Platform.OS });
  expect(handedPlatform().release).toEqual({
    version: '1.2.3',
    contactEmail: 'hello@seenroom.example',
    storeUrl: Platform.select({
      ios: 'https://apps.apple.com/app/id123?action=write-review',
      android: 'https://play.google.com/store/apps/details?id=app.seenroom',
    }),
  });
});

test('an app that is not listed yet has no store page, and can still ask for a review', async () => {
  start();
  await openWindow();
  handedPlatform().storeReview.request();

  expect(handedPlatform().release.storeUrl).toBeNull();
  expect(native.RNStoreReview.requestReview).toHaveBeenCalledTimes(1);
});

describe('when the keychain will not open', () => {
  beforeEach(async () => {
    (await openStorage()).set('draft', 'A saved draft');
    native.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Locked.'));
    AppState.currentState = 'background';
    start();
    await openWindow();
  });

  test('the app says so, and Try again finds everything as it was', async () => {
    expect(screen.getByText("Can't open your saved data")).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('A saved draft')).toBeOnTheScreen();
  });

  test('coming to the foreground tries again, and Firebase is connected once however often that happens', async () => {
    await act(async () => {
      ['active', 'background', 'active'].forEach(moveAppTo);
      await settle();
      ['background', 'active'].forEach(moveAppTo);
      await settle();
    });

    expect(screen.getByText('A saved draft')).toBeOnTheScreen();
    expect(connect).toHaveBeenCalledTimes(1);
  });

  test('Start afresh erases nothing until it is confirmed', async () => {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation();
    fireEvent.press(screen.getByRole('button', { name: 'Start afresh' }));
    expect((await openStorage()).get('draft')).toBe('A saved draft');

    const [, , buttons] = alert.mock.lastCall;
    act(buttons.find(({ style }) => style === 'destructive').onPress);

    expect(await screen.findByText('Nothing saved')).toBeOnTheScreen();
  });
});
