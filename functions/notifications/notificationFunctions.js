const notificationFunctions = () => ({});

export default notificationFunctions;
