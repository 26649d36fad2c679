import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real mail server on loopback for one test: its `url`, and the `mails` that it has taken, parsed. */
export async function startSmtp(atEnd = onTestFinished) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, session, done) => simpleParser(stream).then((mail) => done(null, String(mails.push(mail)))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  atEnd(() => smtp.close());
  return { mails, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
}
