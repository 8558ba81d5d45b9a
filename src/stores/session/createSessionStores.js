import createSessionStore from './createSessionStore.js';

const createSessionStores = (context) => ({ session: createSessionStore(context) });

export default createSessionStores;
