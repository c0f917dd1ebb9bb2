// Runs inside runWithBackend.mts: seeds the test account while Expo serves the dev entry.
import { LOOPBACK_HOST, MAIL_INBOX_URL, METRO_PORT } from "../addresses";
import { createDevFunctionServices } from "../functions/createDevFunctionServices";
import { seedTestAccount } from "../seed/seedTestAccount";
import { TEST_LOGIN } from "../seed/testLogin";
import { relayAuthMail } from "./authMailRelay";
import { requireFreePorts } from "./checkPrerequisites";
import { copySqliteBuild } from "./copySqliteBuild";
import { runCommand } from "./runCommand";
import { startSchedules } from "./startSchedules";

await requireFreePorts({ metro: METRO_PORT });
await copySqliteBuild();

console.log(`
  Preview     http://${LOOPBACK_HOST}:${METRO_PORT}
  Test login  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Mail inbox  ${MAIL_INBOX_URL}

  The first load of the preview takes a minute or two. Ctrl-C stops everything.
`);

const services = createDevFunctionServices();
startSchedules(services);
relayAuthMail(services.getMailer()).catch(console.error);
seedTestAccount(services.firestore).then(
  () => console.log("The test account's sample memories are ready."),
  (error: unknown) => console.error("Seeding the test account failed:", error),
);

const hostOption = process.argv.includes("--lan") ? "--lan" : "--localhost";
process.exit(
  await runCommand("expo", [
    "start",
    "dev",
    "--dev-client",
    "--scheme=tuckaway",
    hostOption,
    `--port=${METRO_PORT}`,
  ]),
);
