import { SPOILER_REPORTS_TO_VEIL } from '../../../domain/reports.js';

const communityRules = {
  title: 'Community rules',
  sections: {
    'Stay in the episode': `
      A room is for its episode and all that came before. Don't tell, hint at or tease what comes later, whether you
      know it from the show, a book, a trailer or the news. "Just you wait" is a spoiler too.`,
    'Argue with the show': `
      Disagree as much as you like, but don't insult, threaten or hound anyone, and don't post what identifies a
      private person. Attacks on people for their origin, colour, faith, disability, sex, gender or sexuality have no
      place here.`,
    'No sexual content and no spam': `
      You can discuss what happens on screen. Explicit writing, advances, advertising, scams and links to pirated
      copies are removed.`,
    'Children are protected': `
      Seenroom is only for people aged 18 or over. Anything that sexualises, exploits or endangers a child is
      forbidden: we remove it, suspend the account for good and report it to the authorities as the law requires.
      If you see it, or think that someone here is under 18, report the message as "Involves a minor". Those reports
      go to the front of the queue. If a child is in danger now, call the police first.`,
    'Reporting and blocking': `
      Report and Block are in the menu of everyone else's messages. A person reads each report, and the author is never
      told who sent it or who blocked them. ${SPOILER_REPORTS_TO_VEIL} spoiler reports veil a message while it waits
      for a moderator.`,
    'What moderators can do': `
      They can remove a message, send a private warning, or suspend posting for 7 days or for good. Deleting an
      account does not end a suspension. If you think a decision is wrong, write to us: it can be reversed.`,
  },
};

export default communityRules;
