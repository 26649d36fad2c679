import { EventEmitter } from 'node:events';
import { escapeHtml } from '@pahiya/core/html';
import express from 'express';
import { devPage } from './pages/devPage.js';

/** Takes the place of the mail server and the SMS gateway, and keeps what they would have sent. */
export default function createInbox() {
  const messages = [];
  const inbox = Object.assign(new EventEmitter(), {
    messages,
    codeFor: (address) => messages.findLast(({ to }) => to === address)?.code,
  });

  async function receive(message) {
    messages.push(message);
    inbox.emit('message', message);
  }

  const row = ({ to, code, subject = 'A notice' }) =>
    `<li><strong>${code ?? escapeHtml(subject)}</strong> for ${escapeHtml(to)}</li>`;
  const pages = express.Router().get('/inbox', (req, res) => {
    const rows = messages.slice(-30).reverse().map(row).join('');
    res.set('Refresh', '3').send(devPage('Inbox', `<ul>${rows || '<li>Ask for a code in the app.</li>'}</ul>`));
  });

  return {
    adapters: {
      mail: { send: (mail) => receive({ ...mail, code: /\d{6}/.exec(mail.subject)?.[0] }) },
      sms: {
        sendCode: ({ phone, code }) => receive({ to: phone, code }),
        sendNotice: ({ phone }) => receive({ to: phone }),
      },
    },
    controls: { inbox },
    pages,
  };
}
