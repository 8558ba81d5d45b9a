export const PASSWORD = 'starlight';

export const LOGINS = [
  { handle: 'night_owl', email: 'owl@example.com', about: 'A viewer, up to Harbour Lights S2E4' },
  { handle: 'late_lark', email: 'lark@example.com', about: 'A viewer, one episode behind' },
  { handle: 'lamplighter', email: 'mod@example.com', role: 'moderator', about: 'A moderator' },
];
