import { disableNetwork, enableNetwork } from 'firebase/firestore';

const createNetworkService = ({ db }) => ({
  disconnect: () => disableNetwork(db),

  // The SDK hears no online events on a phone, and would otherwise back off for up to a minute.
  // It runs the two steps in order, and asking for both at once keeps a later disconnect behind them.
  reconnect: () => Promise.all([disableNetwork(db), enableNetwork(db)]),
});

export default createNetworkService;
