import type { ReminderResponse, ReminderServices } from "../../../src/types/reminderServices";
import {
  createFakePushGateway,
  type FakePushGateway,
  type ScheduledReminder,
} from "../../fakes/fakePushGateway";
import { PreviewDateTimeField } from "./PreviewDateTimeField";

const POLL_INTERVAL_MS = 1_000;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 1; display: flex; max-width: 420px;
  margin: auto; border-radius: 16px; background: #2c2c2e; box-shadow: 0 8px 24px #0005`;
const BUTTON_STYLE = `padding: 14px; border: 0; background: none; color: white; cursor: pointer;
  font: 15px/1.4 system-ui; text-align: left; white-space: pre-line`;

export function createPreviewReminderServices(): ReminderServices {
  const pushGateway = createFakePushGateway();
  pushGateway.setPermission("granted");
  setInterval(() => {
    for (const reminder of pushGateway.fireDueReminders(Date.now()))
      showBanner(pushGateway, reminder);
  }, POLL_INTERVAL_MS);
  return { pushGateway, DateTimeField: PreviewDateTimeField };
}

/** Stands in for the system's notification banner. */
function showBanner(
  pushGateway: FakePushGateway,
  { taskId, title, body }: ScheduledReminder,
): void {
  const banner = Object.assign(document.createElement("div"), {
    role: "alert",
    ariaLabel: "Reminder",
    style: BANNER_STYLE,
  });

  function createButton(textContent: string, action: ReminderResponse["action"]): HTMLElement {
    const button = Object.assign(document.createElement("button"), {
      textContent,
      style: BUTTON_STYLE,
    });
    button.style.flexGrow = action === "open" ? "1" : "0";
    button.addEventListener("click", () => {
      banner.remove();
      pushGateway.sendResponse({ taskId, action });
    });
    return button;
  }

  banner.append(
    createButton(`${title}\n${body}`, "open"),
    createButton("Done", "done"),
    createButton("Snooze", "snooze"),
  );
  document.body.append(banner);
}
