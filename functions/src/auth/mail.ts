import { LOGIN_CODE_LIFETIME_MINUTES } from '@fretside/core';
import { createTransport } from 'nodemailer';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

/** For each SMTP phase. The defaults are minutes, far beyond the function's timeout. */
const SMTP_TIMEOUT_MS = 7000;

export function createSmtpSender(smtpUrl: string, from: string): SendMail {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (mail) => {
    await transport.sendMail({ ...mail, from });
  };
}

export function createLoginMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Fretside code`,
    text: [
      `Your Fretside sign-in code is ${code}.`,
      `Enter it in the app within ${LOGIN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
      "If you didn't ask for a code, you can ignore this email.",
    ].join('\n\n'),
  };
}
