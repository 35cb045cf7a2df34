// Runs as a process of its own, because MailDev calls `process.exit` on SIGINT and SIGTERM.
import MailDev from 'maildev';
import { getAddresses, LOOPBACK_HOST } from './addresses';

interface CaughtMail {
  subject: string;
  to: { address: string }[];
}

const { ports } = getAddresses();
const mailDev = new MailDev({
  ip: LOOPBACK_HOST,
  smtp: ports.smtp,
  web: ports.mailbox,
  silent: true,
});

mailDev.on('new', (mail) => {
  const { to, subject } = mail as CaughtMail;
  console.log(`Mail to ${to.map(({ address }) => address).join(', ')}: ${subject}`);
});
mailDev.listen(() => {
  console.log('Mail catcher ready');
});
