import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { DELIVERY_PROJECT_ID, MAILBOX, PUSHES } from '../emulators/project.js';

const deliveries = getFirestore(initializeApp({ projectId: DELIVERY_PROJECT_ID }, 'deliveries'));

const deliver = async (collection, item) => {
  await deliveries.collection(collection).add({ ...item, sentAt: FieldValue.serverTimestamp() });
};

export const localMailer = { secrets: [], send: (mail) => deliver(MAILBOX, mail) };

export const localPushSender = { secrets: [], send: (push) => deliver(PUSHES, push) };
