// Hands each item to the one subscriber, and keeps what arrives while there is none.
const createInbox = () => {
  const waiting = [];
  let subscriber = null;

  return {
    // Settles once the subscriber has dealt with the item.
    put: async (item) => {
      while (!subscriber) {
        await new Promise((wake) => waiting.push(wake));
      }
      await subscriber(item);
    },

    subscribe: (handler) => {
      subscriber = handler;
      waiting.splice(0).forEach((wake) => wake());
      return () => {
        if (subscriber === handler) {
          subscriber = null;
        }
      };
    },
  };
};

export default createInbox;
