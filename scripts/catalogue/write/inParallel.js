// Calls `work` for each item, with at most `limit` calls under way.
const inParallel = async (items, limit, work) => {
  const queue = items.values();
  await Promise.all(Array.from({ length: limit }, async () => {
    for (const item of queue) {
      await work(item);
    }
  }));
};

export default inParallel;
