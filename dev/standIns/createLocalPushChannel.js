const createLocalPushChannel = ({ installationId }) => ({
  requestPermission: async () => 'granted',
  getPermission: async () => 'undecided',
  getToken: async () => `local-${installationId}`,
  onMessage: () => () => {},
  showLocal: async () => {},
  onOpen: () => () => {},
  clearShown: async () => {},
  openSystemSettings: async () => {},
  close: async () => {},
});

export default createLocalPushChannel;
