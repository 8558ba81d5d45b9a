import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import { requestReview } from 'react-native-store-review';
import DatePicker from './DatePicker.js';
import describeRelease from './describeRelease.js';
import { openStorage } from './encryptedStorage.js';
import onUncaughtError from './onUncaughtError.js';
import playChime from './playChime.js';
import createPushChannel from './push/createPushChannel.js';
import { watchConnectivity } from './signals.js';

const createPhonePlatform = async ({ foreground, listing, pushes }) => {
  const storage = await openStorage();
  // iOS keeps this id in the keychain too, so it is read only once the keychain has been seen to open.
  const installationId = await getUniqueId();

  return {
    storage,
    connectivity: watchConnectivity(),
    foreground,
    device: { installationId, os: Platform.OS },
    release: describeRelease(listing),
    pushChannel: createPushChannel({ storage, pushes }),
    sound: { play: playChime },
    storeReview: { request: requestReview },
    DatePicker,
    SheetTextInput: BottomSheetTextInput,
    onUncaughtError,
  };
};

export default createPhonePlatform;
