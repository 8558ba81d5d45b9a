import { createHash } from 'node:crypto';

const DIGEST_LENGTH = 16;

const digestOf = (value) => createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, DIGEST_LENGTH);

export default digestOf;
