const createTrackerStores = () => ({});

export default createTrackerStores;
