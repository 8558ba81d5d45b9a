const createCatalogueStores = () => ({});

export default createCatalogueStores;
