import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import log from '../utils/log.js';

// Ambient sound follows the silent switch on iOS and the ringer mode on Android.
const CATEGORY = 'Ambient';

const { file, folder, asksToMix } = Platform.select({
  // Ambient always mixes here. Asking for it adds a Bluetooth option that only recording categories accept.
  ios: { file: 'chime.wav', folder: Sound.MAIN_BUNDLE, asksToMix: false },
  android: { file: 'asset:/sounds/chime.wav', folder: '', asksToMix: true },
});

// Each chime has a player of its own, because on iOS the library restarts a kept one when a call ends.
const playChime = () => {
  Sound.setCategory(CATEGORY, asksToMix);
  const chime = new Sound(file, folder, (error) => {
    if (error) {
      log.warn('The chime could not be loaded.');
    } else {
      chime.play(() => chime.release());
    }
  });
};

export default playChime;
