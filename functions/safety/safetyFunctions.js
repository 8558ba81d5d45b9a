const safetyFunctions = () => ({});

export default safetyFunctions;
