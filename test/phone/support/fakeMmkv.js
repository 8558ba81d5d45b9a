// Stands in for react-native-mmkv, whose own test double forgets everything and ignores the key.
export const files = new Map();

export const createMMKV = ({ id, encryptionKey }) => {
  const file = files.get(id) ?? { encryptionKey, values: new Map() };
  if (file.encryptionKey !== encryptionKey) {
    throw new Error('The file was encrypted with another key.');
  }
  files.set(id, file);

  return {
    getString: (key) => file.values.get(key),
    set: (key, text) => file.values.set(key, text),
    remove: (key) => file.values.delete(key),
    getAllKeys: () => [...file.values.keys()],
  };
};

export const deleteMMKV = (id) => files.delete(id);
