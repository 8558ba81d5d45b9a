import { MINUTE } from '../../domain/durations.js';
import { callFunction } from './requests.js';

const createAccountService = ({ functions }) => ({
  emailData: () => callFunction(functions, 'account-emailData', {}, MINUTE),
  deleteAccount: ({ erasePosts }) => callFunction(functions, 'account-beginDeletion', { erasePosts }),
});

export default createAccountService;
