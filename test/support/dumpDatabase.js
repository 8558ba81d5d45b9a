import { HOST, PROJECT_ID } from '../../dev/emulators/project.js';
import { TEST_PORTS } from '../../dev/emulators/testEmulators.js';

const DOCUMENTS = `projects/${PROJECT_ID}/databases/(default)/documents`;

// Every document in every collection, at any depth, as `{ path, text }`. The text holds the path as well as the fields.
const dumpDatabase = async () => {
  const response = await fetch(`http://${HOST}:${TEST_PORTS.firestore}/v1/${DOCUMENTS}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json()).filter(({ document }) => document).map(({ document: { name, fields } }) => {
    const path = name.slice(DOCUMENTS.length + 1);
    return { path, text: `${path} ${JSON.stringify(fields)}` };
  });
};

export default dumpDatabase;
