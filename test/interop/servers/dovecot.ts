import { chown, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { ImapFlow } from 'imapflow';
import spawn from 'nano-spawn';
import { MAILBOX_PASSWORD } from '@dev/mail/mailboxes';
import { INTEROP_PORTS, LOOPBACK } from './addresses';
import { startServer } from './serverProcess';

/** Only its special-use attribute identifies it, and IMAP carries the name in modified UTF-7. */
export const SENT_MAILBOX_PATH = 'Yanıtlarımız';

/** Dovecot refuses to open mail as root, so root runs it as `nobody`. */
async function readServiceAccount() {
  const user = process.getuid() === 0 ? 'nobody' : userInfo().username;
  const readId = async (option: string) => (await spawn('id', [option, user])).stdout;
  return { user, group: await readId('-gn'), uid: Number(await readId('-u')), gid: Number(await readId('-g')) };
}

function buildConfig(directory: string, { user, group, uid, gid }): string {
  return `base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = ${directory}/dovecot.log
protocols = imap
listen = ${LOOPBACK}
ssl = no
auth_failure_delay = 0
default_internal_user = ${user}
default_internal_group = ${group}
default_login_user = ${user}
mail_location = maildir:~/Maildir
mail_fsync = never
passdb {
  driver = static
  args = password=${MAILBOX_PASSWORD}
}
userdb {
  driver = static
  args = uid=${uid} gid=${gid} home=${directory}/home/%u
}
namespace inbox {
  inbox = yes
  mailbox "${SENT_MAILBOX_PATH}" {
    special_use = \\Sent
    auto = subscribe
  }
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${INTEROP_PORTS.dovecot}
  }
}
`;
}

/** Starts an IMAP server on which every user name has its own empty mailbox and the password `MAILBOX_PASSWORD`. */
export async function startDovecot() {
  const account = await readServiceAccount();
  return startServer({
    program: 'dovecot',
    async prepareArgs(directory) {
      await writeFile(`${directory}/dovecot.conf`, buildConfig(directory, account));
      await chown(directory, account.uid, account.gid);
      return ['-F', '-c', `${directory}/dovecot.conf`];
    },
    isReady: () => runImapCommands('readiness', (client) => client.usable),
    spawnOptions: { uid: account.uid, gid: account.gid },
  });
}

/** Acts as another mail client of `user`'s mailbox. */
export async function runImapCommands(user: string, sendCommands: (client: ImapFlow) => unknown) {
  const auth = { user, pass: MAILBOX_PASSWORD };
  const client = new ImapFlow({ host: LOOPBACK, port: INTEROP_PORTS.dovecot, secure: false, auth, logger: false });
  await client.connect();
  try {
    return await sendCommands(client);
  } finally {
    await client.logout();
  }
}
