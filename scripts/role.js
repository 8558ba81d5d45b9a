import { handleSchema } from '../domain/account.js';
import { CONNECTION_OPTIONS, CONNECTION_USAGE, connectionFrom } from './operator/connectionOptions.js';
import { UsageError } from './operator/errors.js';
import openDatabase from './operator/openDatabase.js';
import runCommand from './operator/runCommand.js';
import setRole from './operator/setRole.js';
import { printLine, quoted } from './operator/terminal.js';

const ROLE_AFTER = new Map([['grant', 'moderator'], ['revoke', 'viewer']]);

const USAGE = `Usage: npm run role -- --project ID grant|revoke HANDLE

Makes a member a moderator, or a viewer again.

${CONNECTION_USAGE}`;

const run = async (options, words) => {
  const [action, typedHandle] = words;
  const role = ROLE_AFTER.get(action);
  if (!role || words.length !== 2) {
    throw new UsageError('Say grant or revoke, and then one handle.');
  }
  const { data: wanted } = handleSchema.safeParse(typedHandle);
  if (!wanted) {
    throw new UsageError(`${quoted(typedHandle)} is not a handle: those have 3 to 20 letters, digits and underscores.`);
  }
  const database = await openDatabase(connectionFrom(options));
  const { handle, changed } = await setRole(database, wanted, role);
  printLine(`${handle} is ${changed ? 'now' : 'already'} a ${role}.`);
};

await runCommand({ usage: USAGE, options: CONNECTION_OPTIONS, run });
