import { DELIVERY_PROJECT_ID, HOST } from '../emulators/project.js';

// Taken before the offline switch wraps `fetch`, since the tools beside the phone stay connected.
const { fetch } = globalThis;

const decode = (value) => {
  const [[kind, content]] = Object.entries(value);
  if (kind === 'arrayValue') {
    return (content.values ?? []).map(decode);
  }
  return kind === 'mapValue' ? decodeFields(content) : content;
};

const decodeFields = ({ fields = {} }) => Object.fromEntries(
  Object.entries(fields).map(([name, value]) => [name, decode(value)]),
);

// Reads a collection through the emulator's REST API as its owner, past the rules and apart from the app's SDK.
export const readCollection = async ({ host = HOST, ports }, { projectId, collection, orderBy, where, most }) => {
  const url = `http://${host}:${ports.firestore}/v1/projects/${projectId}/databases/(default)/documents:runQuery`;
  const structuredQuery = {
    from: [{ collectionId: collection }],
    where: where && { fieldFilter: { field: { fieldPath: where[0] }, op: 'EQUAL', value: { stringValue: where[1] } } },
    orderBy: [{ field: { fieldPath: orderBy }, direction: 'DESCENDING' }],
    limit: most,
  };
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ structuredQuery }),
  });
  const results = await response.json();
  return results.flatMap(({ document }) => (document ? [{ ...decodeFields(document), id: document.name }] : []));
};

// The newest of what the local mailer or push sender has sent.
export const readDeliveries = (emulators, collection, where) => (
  readCollection(emulators, { projectId: DELIVERY_PROJECT_ID, collection, orderBy: 'sentAt', where, most: 8 })
);
