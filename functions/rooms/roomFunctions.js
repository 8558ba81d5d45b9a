const roomFunctions = () => ({});

export default roomFunctions;
