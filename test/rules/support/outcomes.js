export const ALLOWED = 'allowed';
export const REFUSED = 'refused';

// Only the rules' own answer is a refusal. A malformed request or an outage is an error.
export const outcomeOf = async (request, db) => {
  try {
    await request.send(db);
    return ALLOWED;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return REFUSED;
  }
};
