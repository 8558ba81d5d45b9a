import { SECOND } from '../../domain/durations.js';
import { Outage } from './failures.js';

const DEADLINE_MS = 10 * SECOND;

// A connection that hangs never fails by itself, so silence past the deadline counts as an outage.
const withDeadline = (promise, ms = DEADLINE_MS) => new Promise((resolve, reject) => {
  const timer = setTimeout(() => reject(new Outage()), ms);
  promise.then(resolve, reject).finally(() => clearTimeout(timer));
});

export default withDeadline;
