export const FIREBASE_API_KEY = 'a-key';
export const FIREBASE_PROJECT_ID = 'demo-release';
export const CONTACT_EMAIL = 'hello@seenroom.example';
