const diagnosticFunctions = () => ({});

export default diagnosticFunctions;
