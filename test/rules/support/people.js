import paths from '../../../domain/paths.js';

export const ADA = 'ada';
export const BEN = 'ben';

const MODERATOR_CLAIM = { role: 'moderator' };

// Requests are written for Ada, who owns whatever they name, and then tried as each of these people.
export const owner = { name: 'the owner', uid: ADA };
export const otherMember = { name: 'another member', uid: BEN };
export const moderator = { name: 'a moderator', uid: 'mia', claims: MODERATOR_CLAIM };
export const demoted = { name: 'a demoted moderator with an old token', uid: 'dex', claims: MODERATOR_CLAIM };
export const unclaimed = { name: 'a member with the role but not the claim', uid: 'una' };
export const newcomer = { name: 'a person with no profile', uid: 'nia' };
export const leaver = { name: 'an owner whose profile is deleted', uid: ADA, given: { [paths.user(ADA)]: null } };
const visitor = { name: 'someone signed out', uid: null };

export const MEMBERS = [owner, otherMember, moderator, demoted, unclaimed];
export const EVERYONE = [...MEMBERS, newcomer, leaver, visitor];
