import { createHmac } from 'node:crypto';

// Addresses and six-digit codes are few enough to try them all, so their hashes depend on a secret key.
const keyedHash = (hashKey, ...parts) => (
  createHmac('sha256', hashKey.value()).update(JSON.stringify(parts)).digest('hex')
);

export default keyedHash;
