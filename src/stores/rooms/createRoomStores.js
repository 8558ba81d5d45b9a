const createRoomStores = () => ({});

export default createRoomStores;
