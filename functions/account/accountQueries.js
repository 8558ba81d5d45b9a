import { db } from '../shared/admin.js';

export const ownedBy = (collection, uid) => db.collection(collection).where('userId', '==', uid);

export const postsBy = (uid) => db.collectionGroup('messages').where('authorId', '==', uid);
