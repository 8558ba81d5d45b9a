import { ERASED_TEXT_DAYS } from '../../../domain/messages.js';

const privacy = {
  title: 'Privacy',
  sections: {
    'No ads and no trackers': `
      Seenroom has no advertising, analytics or tracking code, and your data is never sold. The app loads no pictures
      or previews from other sites. A link opens only when you tap it.`,
    'What we keep': `
      Your e-mail address, to sign you in. Your date of birth, to check your age. Your handle, the shows you follow,
      the episodes you mark, and your messages, reactions, blocks, reports and settings. If you allow notifications,
      an identifier for this app on your phone and a token to reach it.`,
    'Who sees it': `
      Your handle, messages and reactions can be read by those who have marked that episode, and a message says whether
      you had seen further. Moderators see reported messages and an account's earlier cases, but not its address or
      date of birth.`,
    'Who handles it for us': `
      Accounts and data are held in Google's Firebase, whose servers log network addresses. Our mail provider delivers
      sign-in codes and the data you ask for. A notification passes through your phone's push service and names the
      room, never what was said.`,
    'On your phone': `
      Your shows, recent rooms and drafts are saved, encrypted, so that the app works offline. Unmarking an episode
      removes its room, and signing out removes everything.`,
    'When the app crashes': `
      It sends us the kind of error, where in our code it happened and the app's version, with nothing about you or
      your account. We keep that for 30 days.`,
    'Erasing and leaving': `
      A message you erase leaves the room at once. We hold its text for ${ERASED_TEXT_DAYS} days so that it can still be
      reported. Settings can e-mail you your data, or delete your account and all that is listed above. Your messages
      then stay as "deleted user" unless you erase them too, and your handle stays reserved. Reports and moderators'
      decisions are kept as evidence, and a suspension or an open case stays tied to a keyed hash of your address.`,
    Children: `
      Seenroom is for adults. If the date of birth given at sign-up is under 18, we delete the sign-in and keep neither
      the date nor the address. Write to us if you believe that a child has an account.`,
  },
};

export default privacy;
