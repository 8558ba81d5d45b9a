const createPreferenceStores = () => ({});

export default createPreferenceStores;
