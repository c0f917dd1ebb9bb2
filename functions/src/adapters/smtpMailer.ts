import { createTransport } from "nodemailer";

import type { Mailer } from "../services";

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail({ to, ...content }) {
      // The object form keeps nodemailer from parsing `to` as a list of addresses.
      await transport.sendMail({ ...content, from: fromAddress, to: { name: "", address: to } });
    },
  };
}
