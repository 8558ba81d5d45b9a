const closers = new Set();

// Registers something to close when the test ends, and returns a way to close it sooner.
export const closeLater = (close) => {
  const closeOnce = async () => closers.delete(closeOnce) && close();
  closers.add(closeOnce);
  return closeOnce;
};

export const closeOpened = async () => {
  for (const close of [...closers].reverse()) {
    await close();
  }
};
