export const MAX_NOTE_LENGTH = 500;
export const REPORTS_PER_DAY = 30;
export const SPOILER_REPORTS_TO_VEIL = 3;

export const REASON_LABELS = {
  spoiler: 'Spoiler',
  harassment: 'Harassment',
  hate: 'Hate',
  sexual: 'Sexual content',
  minor: 'Involves a minor',
  spam: 'Spam',
  other: 'Other',
};
export const REASONS = Object.keys(REASON_LABELS);
export const PRIORITY_REASON = 'minor';

export const SANCTIONS = ['none', 'warn', 'suspendWeek', 'suspendForever'];

// What a case is chiefly about, given how many reports gave each reason.
export const mainReason = (counts) => (
  counts[PRIORITY_REASON]
    ? PRIORITY_REASON
    : REASONS.reduce((main, reason) => ((counts[reason] ?? 0) > (counts[main] ?? 0) ? reason : main))
);

export const isDismissal = ({ hide, sanction }) => !hide && sanction === 'none';
