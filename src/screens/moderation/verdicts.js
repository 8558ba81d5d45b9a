import { isDismissal } from '../../../domain/reports.js';
import { dotted } from '../../utils/wording.js';

export const SANCTION_WORDS = {
  none: { choice: 'No sanction' },
  warn: { choice: 'Warn', order: 'warn', done: 'warned', undo: 'Withdraw warning' },
  suspendWeek: {
    choice: 'Suspend 7 days',
    order: 'suspend for 7 days',
    done: 'suspended for 7 days',
    undo: 'Lift suspension',
  },
  suspendForever: {
    choice: 'Suspend permanently',
    order: 'suspend permanently',
    done: 'suspended permanently',
    undo: 'Lift suspension',
  },
};

const sentence = (...parts) => parts.filter(Boolean).join(' and ').replace(/^./, (first) => first.toUpperCase());

const times = (count) => ['', 'once', 'twice'][count] ?? `${count} times`;

// "Hide message and warn".
export const verdictOrder = ({ hide, sanction }) => sentence(hide && 'hide message', SANCTION_WORDS[sanction].order);

// "Hidden and warned".
export const verdictDone = (verdict) => (
  isDismissal(verdict) ? 'Dismissed' : sentence(verdict.hide && 'hidden', SANCTION_WORDS[verdict.sanction].done)
);

// "warned once · suspended twice", or nothing for a clean record.
export const recordOf = ({ warnings, suspensions }) => (
  dotted(warnings > 0 && `warned ${times(warnings)}`, suspensions > 0 && `suspended ${times(suspensions)}`)
);
