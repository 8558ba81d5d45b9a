// Collects what must stop with a set of stores: listeners, subscriptions and timers.
const createLifetime = () => {
  const stops = [];

  return {
    onClose: (stop) => {
      stops.push(stop);
    },
    close: () => stops.splice(0).reverse().forEach((stop) => stop()),
  };
};

export default createLifetime;
