import nodemailer from 'nodemailer';
import { SECOND } from '../../domain/durations.js';

// Shorter than the app waits for a Function, so a silent mail server is reported as such.
const TIMEOUTS = { connectionTimeout: 8 * SECOND, greetingTimeout: 8 * SECOND, socketTimeout: 15 * SECOND };

// `smtpUrl` and `from` are Firebase parameters, whose values exist only while a Function runs.
const createSmtpMailer = ({ smtpUrl, from }) => ({
  secrets: [smtpUrl],
  send: async ({ to, ...mail }) => {
    await nodemailer
      .createTransport({ url: smtpUrl.value(), ...TIMEOUTS })
      .sendMail({ ...mail, from: from.value(), to: { address: to } });
  },
});

export default createSmtpMailer;
