import { z } from "zod";

import type { Mailer } from "../services";

// nodemailer's defaults, of up to 10 minutes, exceed the timeouts of the functions that send mail.
const SMTP_TIMEOUT_MS = 20_000;

// The rest of an SMTP error can quote the recipient or the subject, and errors are logged.
const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  return {
    async sendMail({ to, ...content }) {
      // Imported on first use, to keep it out of the cold start of functions that send no mail.
      const { createTransport } = await import("nodemailer");
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      // The object form keeps nodemailer from parsing `to` as a list of addresses.
      await transport
        .sendMail({ ...content, from: fromAddress, to: { name: "", address: to } })
        .catch(throwRedactedError);
    },
  };
}

function throwRedactedError(error: unknown): never {
  const { code, responseCode } = smtpErrorSchema.safeParse(error).data ?? {};
  throw new Error(`SMTP delivery failed: code=${code}, responseCode=${responseCode}`);
}
