import { Platform } from 'react-native';
import playChime from '../../../src/platform/playChime.js';
import log from '../../../src/utils/log.js';
import { native, settle } from '../support/fakePhone.js';

const { setCategory, prepare, play, release } = native.RNSound;

test('the chime is ambient sound, and its player is let go when it ends', async () => {
  playChime();
  await settle();

  const [file, player] = prepare.mock.lastCall;
  expect(setCategory).toHaveBeenCalledWith('Ambient', Platform.OS === 'android');
  expect(file).toBe(Platform.select({ ios: '/Seenroom.app/chime.wav', android: 'asset:/sounds/chime.wav' }));
  expect(release).not.toHaveBeenCalled();

  const [, finish] = play.mock.lastCall;
  finish(true);

  expect(release).toHaveBeenCalledWith(player);
});

test('a chime that cannot be loaded is only logged', async () => {
  prepare.mockImplementationOnce((_file, _player, _options, done) => done({ message: 'resource not found' }));

  playChime();
  await settle();

  expect(play).not.toHaveBeenCalled();
  expect(log.warn).toHaveBeenCalledTimes(1);
});
