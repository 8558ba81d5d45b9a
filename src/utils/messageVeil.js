// Why a message's text waits for a tap, or null if it can be shown. Authors always see their own.
const messageVeil = (message, { uid, foldSeenFurther }) => {
  if (message.authorId === uid) {
    return null;
  }
  if (message.veiled) {
    return 'Reported as a spoiler.';
  }
  return foldSeenFurther && message.authorAhead ? 'From someone who has seen further.' : null;
};

export default messageVeil;
