const createDiagnosticStores = () => ({});

export default createDiagnosticStores;
