import { UsageError } from './errors.js';

const PROJECT_ID = /^[a-z][a-z0-9.:-]*$/;
const DEFAULT_TIMEOUT_SECONDS = 20;
const MAX_TIMEOUT_SECONDS = 600;

export const CONNECTION_OPTIONS = { project: { type: 'string' }, timeout: { type: 'string' } };

export const CONNECTION_USAGE = `\
  --project ID        The Firebase project. FIRESTORE_EMULATOR_HOST points the command at an emulator.
  --timeout SECONDS   How long to wait for each answer from Firestore (default ${DEFAULT_TIMEOUT_SECONDS}).`;

// There is no default project, so that nobody changes production by leaving an option out.
export const connectionFrom = ({ project = '', timeout = DEFAULT_TIMEOUT_SECONDS }) => {
  if (!PROJECT_ID.test(project)) {
    throw new UsageError('Give the id of the Firebase project with --project ID.');
  }
  const timeoutSeconds = Number(timeout);
  if (!(timeoutSeconds > 0 && timeoutSeconds <= MAX_TIMEOUT_SECONDS)) {
    throw new UsageError(`--timeout takes a number of seconds, up to ${MAX_TIMEOUT_SECONDS}.`);
  }
  return { projectId: project, timeoutSeconds };
};
