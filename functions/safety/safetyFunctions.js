import { onDocumentUpdated } from 'firebase-functions/firestore';
import { z } from 'zod';
import { idSchema } from '../../domain/ids.js';
import { cleanText } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import { MAX_NOTE_LENGTH, REASONS, SANCTIONS } from '../../domain/reports.js';
import { memberCallable, refusal } from '../shared/callable.js';
import decideCase from './decideCase.js';
import fileReport from './fileReport.js';
import reverseDecision from './reverseDecision.js';
import syncRoleClaim from './syncRoleClaim.js';

const REPORT = z.strictObject({
  episodeId: idSchema,
  messageId: idSchema,
  reason: z.enum(REASONS),
  note: z.string().trim().max(MAX_NOTE_LENGTH).nullish().transform((note) => cleanText(note ?? '') || null),
});
const VERDICT = z.strictObject({
  caseId: z.templateLiteral([idSchema, '_', idSchema]),
  decisionId: idSchema,
  hide: z.boolean(),
  sanction: z.enum(SANCTIONS),
});
const REVERSAL = z.strictObject({ decisionId: idSchema, part: z.enum(['hide', 'sanction']) });

// A token outlives a demotion by up to an hour, so the claim alone is not enough.
const moderatorCallable = (schema, handler) => memberCallable({ schema }, (data, member) => {
  if (member.token.role !== 'moderator' || member.profile.role !== 'moderator') {
    throw refusal('permission-denied', 'Only moderators can do that.', 'not-moderator');
  }
  return handler(member, data);
});

const safetyFunctions = ({ hashKey }) => ({
  fileReport: memberCallable(
    { schema: REPORT, secrets: hashKey.secrets },
    (report, { uid }) => fileReport({ hashKey }, uid, report),
  ),
  decideCase: moderatorCallable(VERDICT, decideCase),
  reverseDecision: moderatorCallable(REVERSAL, reverseDecision),

  syncRoleClaim: onDocumentUpdated(
    { document: paths.user('{uid}'), retry: true },
    ({ data: { before, after } }) => before.get('role') !== after.get('role') && syncRoleClaim(after.ref),
  ),
});

export default safetyFunctions;
