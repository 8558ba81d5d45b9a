import { logger } from 'react-native-logs';

// Goes to the phone's own console and no further. Never give it what a viewer wrote.
const log = logger.createLogger({ severity: 'warn' });

export default log;
