import { logger } from 'firebase-functions/logger';
import { refusal } from './callable.js';

// A mail server's error text can hold the address, so only its codes are logged.
const sendMail = async (mailer, mail, refund) => {
  try {
    await mailer.send(mail);
  } catch (error) {
    logger.error('A mail could not be sent.', { code: error.code, responseCode: error.responseCode });
    await refund();
    throw refusal('unavailable', "We couldn't send the e-mail. Check the address and try again.", 'mail-failed');
  }
};

export default sendMail;
