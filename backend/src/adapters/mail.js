import nodemailer from 'nodemailer';
import { z } from 'zod';

const TIMEOUT_MS = 10_000;

/** `send({ to, subject, text, headers? })` resolves once the mail server has accepted the message. */
export default {
  name: 'mail',
  methods: ['send'],
  settings: {
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'is required: an address such as smtps://user:password@host' }),
    MAIL_FROM: z.string({ error: 'is required: the sender of sign-in mail' }),
  },
  create({ SMTP_URL, MAIL_FROM }) {
    const transport = nodemailer.createTransport({
      url: SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    return { send: (message) => transport.sendMail({ from: MAIL_FROM, ...message }) };
  },
};
