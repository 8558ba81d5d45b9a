const PUSH = {
  id: 'harbour-3_reply1',
  title: 'New reply',
  body: 'Someone replied to you in Harbour Lights S1E3.',
  userId: 'viewer1',
  showId: 'harbour',
  episodeId: 'harbour-3',
  messageId: 'reply1',
};

export default PUSH;
