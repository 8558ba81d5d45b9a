import { openStorage } from '../../../src/platform/encryptedStorage.js';
import { files } from '../support/fakeMmkv.js';
import { native, phone } from '../support/fakePhone.js';

const { getGenericPasswordForOptions: readKey, setGenericPasswordForOptions: writeKey } = native.RNKeychainManager;

const saveDraft = async () => (await openStorage()).set('draft', 'Half a thought');
const readDraft = async () => (await openStorage()).get('draft');

test('what one launch saves and removes is so at the next', async () => {
  const storage = await openStorage();
  storage.set('kept', 'one');
  storage.set('removed', 'two');
  storage.remove('removed');

  const reopened = await openStorage();

  expect(reopened.keys()).toEqual(['kept']);
  expect([reopened.get('kept'), reopened.get('removed')]).toEqual(['one', undefined]);
});

test("the key fills MMKV's 32 bytes, stays on this phone and can be read while it is locked", async () => {
  await openStorage();

  const [{ encryptionKey }] = files.values();
  const protection = { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' };
  expect(Buffer.byteLength(encryptionKey)).toBe(32);
  expect(writeKey).toHaveBeenCalledWith(expect.objectContaining(protection), expect.any(String), encryptionKey);
});

test('a keychain that fails to answer costs no data', async () => {
  await saveDraft();
  readKey.mockRejectedValueOnce(new Error('Locked.'));

  await expect(openStorage()).rejects.toThrow('Locked.');

  expect(await readDraft()).toBe('Half a thought');
});

test('a keychain that shows no key and takes no new one costs no data', async () => {
  await saveDraft();
  readKey.mockResolvedValueOnce(false);
  writeKey.mockResolvedValueOnce(false);

  await expect(openStorage()).rejects.toThrow('did not take');

  expect(await readDraft()).toBe('Half a thought');
});

test('with the key gone for good, the storage starts empty', async () => {
  await saveDraft();
  phone.keychain.clear();

  expect(await readDraft()).toBeUndefined();
});
