const createMemoryStorage = () => {
  const entries = new Map();

  return {
    get: (key) => entries.get(key),
    set: (key, text) => entries.set(key, text),
    remove: (key) => entries.delete(key),
    keys: () => [...entries.keys()],

    // Every key and value as one text, for tests that search what is left on the phone.
    dump: () => [...entries].flat().join('\n'),
  };
};

export default createMemoryStorage;
