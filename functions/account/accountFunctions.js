const accountFunctions = () => ({});

export default accountFunctions;
