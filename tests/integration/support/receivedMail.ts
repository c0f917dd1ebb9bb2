import { MAIL_INBOX_URL } from "../../../dev/addresses";

type ReceivedMail = {
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
};

/** The messages that the dev inbox received over SMTP for `address`, oldest first. */
export async function listReceivedMail(address: string) {
  const messages = (await (await fetch(`${MAIL_INBOX_URL}/email`)).json()) as ReceivedMail[];
  return messages.filter(({ to }) => to.some((recipient) => recipient.address === address));
}

export function extractLinkUrl(message: ReceivedMail) {
  return /http\S+/.exec(message.text)![0];
}
