import {
  ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword, STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

const STORAGE_ID = 'seenroom';
const KEYCHAIN_ENTRY = { service: 'app.seenroom.storage' };

// A push must find the key while the phone is locked, and no backup may carry it to another phone.
const KEY_PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

// MMKV takes its key as text of at most 32 bytes, which is what this many come to in Base64.
const KEY_BYTES = 24;

const createKey = async () => {
  const key = btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(KEY_BYTES))));
  if (!await setGenericPassword(STORAGE_ID, key, { ...KEYCHAIN_ENTRY, ...KEY_PROTECTION })) {
    throw new Error('The keychain did not take the storage key.');
  }
  // Whatever an earlier key encrypted can never be read again.
  deleteMMKV(STORAGE_ID);
  return key;
};

// The keychain answers `false` where there is no key, and fails where it cannot tell, as before the first unlock.
// A failure is passed on with nothing erased, so that the caller can try again.
export const openStorage = async () => {
  const entry = await getGenericPassword(KEYCHAIN_ENTRY);
  const encryptionKey = entry ? entry.password : await createKey();
  const mmkv = createMMKV({ id: STORAGE_ID, encryptionKey, encryptionType: 'AES-256' });

  return {
    get: (key) => mmkv.getString(key),
    set: (key, text) => mmkv.set(key, text),
    remove: (key) => mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
  };
};

// The storage is empty when it is next opened.
export const discardStorageKey = () => resetGenericPassword(KEYCHAIN_ENTRY);
