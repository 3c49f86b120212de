import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderMessage } from '../../src/mail/layout.js';
import { createMailer } from '../../src/mail/mailer.js';

test('closing the mailer delivers the message in flight, as text and HTML', async (t) => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  t.after(() => smtpServer.close());
  await once(listener, 'listening');
  const mailer = createMailer({
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    mailFrom: 'no-reply@example.com',
  });
  const blocks = [{ type: 'paragraph', text: 'Köln <Süd>' }];

  mailer.send({
    to: 'dispatch@example.com',
    ...renderMessage({ language: 'de', subject: 'Fahrverbot', blocks }),
  });
  await mailer.close();

  const [{ to, from, text, html }] = messages;
  assert.deepEqual([to.text, from.text], ['dispatch@example.com', 'no-reply@example.com']);
  assert.match(text, /Köln <Süd>[^]*privaten Unternehmen/);
  assert.match(html, /Köln &lt;Süd&gt;/);
});
