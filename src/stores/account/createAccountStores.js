const createAccountStores = () => ({});

export default createAccountStores;
