// All invented. How far each login has watched, by show title, with the last watched first.
export const PLACES = {
  night_owl: { 'Harbour Lights': 'S2E4', 'The Ninth Floor': 'S1E6', 'Salt & Ember': 'S2E5', 'Orbit Motel': null },
  late_lark: { 'Harbour Lights': 'S2E3', 'Orbit Motel': 'S1E4', 'The Ninth Floor': 'S1E1' },
  lamplighter: { 'Harbour Lights': 'S1E8', 'The Ninth Floor': 'S1E2' },
};

export const REGULARS = ['tidepool', 'old_salt', 'marguerite', 'k_ren', 'pixel_pat', 'dealz4u'];

// A line is `[handle, text, extras]`. `to` is the position of the line that it answers.
export const CONVERSATIONS = [
  ['Harbour Lights', 'S2E4', [
    ['night_owl', 'Forty minutes in one room and I forgot to breathe for most of them.', { reactions: '❤️❤️❤️' }],
    ['tidepool', 'Who else paused on the logbook? Two of those dates are the same.', { reactions: '😮😮😮😮😮🔥🔥' }],
    ['old_salt', 'Keep an eye on that brass key, is all I will say.', { ahead: true, reports: ['spoiler', 3] }],
    ['marguerite', "I went back three times. It's not even her handwriting.", { to: 1, reactions: '❤️❤️❤️❤️' }],
    ['tidepool', 'Same. The kettle boiling was the loudest thing on television this year.', { to: 0 }],
    ['k_ren', 'Calling it now: the lighthouse was never empty.'],
  ]],
  ['Harbour Lights', 'S2E3', [
    ['marguerite', 'The mudflats at dawn! Give the camera crew a raise.', { reactions: '🔥🔥🔥' }],
    ['late_lark', 'He walked out there in his good shoes. That is how you know he was scared.'],
    ['k_ren', 'And came back in different ones.', { to: 1, reactions: '😮😮😮😮' }],
  ]],
  ['Harbour Lights', 'S2E2', [
    ['old_salt', 'Eleven passengers out and ten back, and nobody on that ferry can count.', { reactions: '😂😂😂😂' }],
    ['night_owl', 'The ferryman can.', { to: 0, reactions: '😮😮' }],
  ]],
  ['Harbour Lights', 'S2E1', [['late_lark', 'A year away and the theme tune still makes me put my phone down.']]],
  ['Harbour Lights', 'S2E5', [
    ['k_ren', 'NEVER. EMPTY. I would like that on a plaque.', { reactions: '😂😂😂😂😂🔥' }],
    ['tidepool', 'Fine, you get the plaque. But who was bringing him the groceries?', { to: 0 }],
  ]],
  ['Harbour Lights', 'S1E2', [
    ['old_salt', 'A real foghorn, not a library one. You can hear it in your teeth.'],
    ['pixel_pat', 'have to finish this before my year 9 maths test', { reports: ['minor', 1] }],
  ]],
  ['The Ninth Floor', 'S1E1', [
    ['tidepool', 'The lift has eight buttons. I counted twice.', { reactions: '😮😮' }],
    ['dealz4u', 'every season free, link in my name', { reports: ['spam', 2] }],
  ]],
  ['The Ninth Floor', 'S1E6', [
    ['marguerite', 'A whole episode stuck between floors and it is the best one yet.', { reactions: '❤️❤️🔥' }],
    ['night_owl', 'The hold music changing key when she lied.'],
    ['k_ren', 'Wait, it does that?', { to: 1, reactions: '😂😂' }],
  ]],
  ['Salt & Ember', 'S2E5', [
    ['old_salt', 'She left the pilot light on. I am not all right.', { reactions: '😢😢😢😢' }],
    ['marguerite', 'Two seasons to make one omelette, and it was worth it.', { reactions: '❤️❤️' }],
  ]],
  ['Orbit Motel', 'S1E4', [
    ['late_lark', 'The guest in room 6 has been checking out for three episodes.', { reactions: '😂😂😂' }],
    ['old_salt', 'Enjoy the night porter while you can.', { ahead: true, reports: ['spoiler', 4] }],
  ]],
];

// Every show's first room has something in it.
export const OPENERS = [
  ['marguerite', 'Gave this ten minutes and stayed for the whole hour.', { reactions: '❤️❤️' }],
  ['k_ren', 'That last shot. I have theories already.', { reactions: '🔥' }],
  ['tidepool', 'You always have theories.', { to: 1, reactions: '😂😂😂' }],
];
