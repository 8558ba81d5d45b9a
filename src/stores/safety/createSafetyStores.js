const createSafetyStores = () => ({});

export default createSafetyStores;
