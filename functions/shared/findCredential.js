// Resolves a look-up or change in Firebase Authentication, to null where there is no such credential.
const findCredential = (request) => request.catch((error) => {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
});

export default findCredential;
