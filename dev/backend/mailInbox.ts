import { promisify } from "node:util";

import MailDev from "maildev";

import { BACKEND_PORTS, LOOPBACK_HOST } from "../addresses";

/** Starts an SMTP server that delivers nothing and shows each message in a web inbox. */
export async function startMailInbox(): Promise<void> {
  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: BACKEND_PORTS.smtp,
    webIp: LOOPBACK_HOST,
    web: BACKEND_PORTS.mailInbox,
    silent: true,
  });
  await promisify(inbox.listen)();
}
