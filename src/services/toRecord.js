import { Timestamp } from 'firebase/firestore';

const toPlain = (value) => (value instanceof Timestamp ? value.toMillis() : value);

// A document as plain data that can be saved on the phone: its id, and times in milliseconds. Null if it is missing.
const toRecord = (snapshot) => {
  if (!snapshot.exists()) {
    return null;
  }
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }));
  return { ...Object.fromEntries(fields.map(([name, value]) => [name, toPlain(value)])), id: snapshot.id };
};

export default toRecord;
