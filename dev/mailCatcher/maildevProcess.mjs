// MailDev keeps its state in modules and installs signal handlers that exit, so it gets its own process.
import { rmSync } from 'node:fs';
import MailDev from 'maildev';

const [smtp, web] = process.argv.slice(2).map(Number);
const maildev = new MailDev({ smtp, web, ip: '127.0.0.1', silent: true });

process.on('disconnect', () => process.exit());
process.on('exit', () => rmSync(maildev.mailDir, { recursive: true, force: true }));
maildev.listen(() => process.send('ready'));
