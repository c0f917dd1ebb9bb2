import { once } from "node:events";
import { createServer } from "node:net";
import { inspect } from "node:util";

import { expect, it, onTestFinished, vi } from "vitest";

import { createSmtpMailer } from "./smtpMailer";

const MESSAGE = { to: "ada@tuckaway.test", subject: "Reminder", text: "Call the plumber" };

async function startServer(handleConnection) {
  const server = createServer(handleConnection).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  const url = `smtp://127.0.0.1:${server.address().port}`;
  return { server, mailer: createSmtpMailer(url, "hello@tuckaway.test") };
}

it("rejects with the server's codes and without the recipient", async () => {
  const { mailer } = await startServer((socket) => {
    socket.write("220 ready\r\n");
    socket.on("data", (command) =>
      socket.write(command.includes("RCPT") ? `550 ${MESSAGE.to} is unknown\r\n` : "250 ok\r\n"),
    );
  });

  const loggedText = await mailer.sendMail(MESSAGE).catch(inspect);

  expect(loggedText).toContain("responseCode=550");
  expect(loggedText).not.toContain(MESSAGE.to);
});

it("gives up on a silent server before the 30 s timeout of requestMagicLink", async () => {
  const { server, mailer } = await startServer((socket) => socket.resume());
  vi.useFakeTimers({ toFake: ["setTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const outcome = mailer.sendMail(MESSAGE).catch(String);
  await once(server, "connection");

  await vi.advanceTimersByTimeAsync(25_000);

  expect(await outcome).toContain("ETIMEDOUT");
});
