import { getReactNativePersistence } from 'firebase/auth';

// Auth keeps the session in the encrypted storage, which it expects in the shape of AsyncStorage.
const createAuthPersistence = (storage) => getReactNativePersistence({
  getItem: async (key) => storage.get(key) ?? null,
  setItem: async (key, text) => storage.set(key, text),
  removeItem: async (key) => storage.remove(key),
});

export default createAuthPersistence;
