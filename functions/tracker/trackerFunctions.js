const trackerFunctions = () => ({});

export default trackerFunctions;
