import { getDocFromServer, getDocsFromServer, onSnapshot, Timestamp } from 'firebase/firestore';
import { collection, doc as liteDoc, getDoc, getDocs } from 'firebase/firestore/lite';
import log from '../utils/log.js';
import { answerOf, toFailure } from './requests.js';

// Stores see documents as records: plain data with an `id` and times in milliseconds, fit to save on the phone.
// They hear only what the server has said. The SDK's cache starts empty, so its answers would read as "nothing there".

const WITH_METADATA = { includeMetadataChanges: true };

const toPlain = (value) => value?.toMillis?.() ?? value;

const logFailure = (failure) => log.warn(`A listener ended: ${failure.reason ?? failure.cause?.code}`);

// The way back, exact to the microsecond that Firestore keeps.
export const timestampParts = (ms) => [Math.floor(ms / 1000), Math.round((ms % 1000) * 1000) * 1000];

export const toTimestamp = (ms) => new Timestamp(...timestampParts(ms));

const toRecord = (snapshot) => {
  if (!snapshot.exists()) {
    return null;
  }
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [name, toPlain(value)]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
};

export const readRecord = async (ref) => toRecord(await answerOf(getDocFromServer(ref)));

export const readRecords = async (query) => (await answerOf(getDocsFromServer(query))).docs.map(toRecord);

// These two ask by the way that writes go, so they answer even while the listeners' stream is down or behind.
export const fetchRecord = async (writer, path) => toRecord(await answerOf(getDoc(liteDoc(writer, path))));

export const fetchRecords = async (writer, path) => (
  (await answerOf(getDocs(collection(writer, path)))).docs.map(toRecord)
);

export const watchSnapshots = (source, listener, onFailure = logFailure) => (
  onSnapshot(source, WITH_METADATA, listener, (error) => onFailure(toFailure(error)))
);

export const watchRecord = (ref, listener, onFailure) => watchSnapshots(ref, (snapshot) => {
  if (!snapshot.metadata.fromCache) {
    listener(toRecord(snapshot));
  }
}, onFailure);

// A record keeps its identity until its document changes, so unchanged rows need not be drawn again.
export const watchRecords = (query, listener, onFailure) => {
  const records = new Map();

  return watchSnapshots(query, (snapshot) => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'removed') {
        records.delete(doc.id);
      } else {
        records.set(doc.id, toRecord(doc));
      }
    }
    if (!snapshot.metadata.fromCache) {
      listener(snapshot.docs.map(({ id }) => records.get(id)));
    }
  }, onFailure);
};
