// An on-off value in the shape of the platform's `connectivity` and `foreground`, with a `set` to flip it.
const createSwitch = (initial) => {
  const listeners = new Set();
  let value = initial;

  return {
    current: () => value,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set: (next) => {
      if (next !== value) {
        value = next;
        listeners.forEach((listener) => listener(value));
      }
    },
  };
};

export default createSwitch;
