import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import { buildAuthUser } from "../../../dev/fakes/createFakeAccountServices";
import { createFakeServices, type FakeServices } from "../../../dev/fakes/createFakeServices";
import { buildAppLinkUrl } from "../../../domain/account";
import { NetworkError } from "../../../domain/errors";
import { RootProviders } from "../../navigation/RootProviders";
import { writeAppLockSetting } from "../../services/account/appLockSetting";
import { setAuthState } from "../../stores/authStore";
import { showToast } from "../../stores/feedbackStore";
import { AccountBoundary } from "./AccountBoundary";

const USER = buildAuthUser("ada@tuckaway.test");
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

let services: FakeServices;

beforeEach(() => {
  jest.clearAllMocks();
  setAuthState({ status: "loading" });
  services = { ...createFakeServices(), errorReporter: { reportError: jest.fn() } };
});

function renderApp() {
  return renderAsync(
    <RootProviders services={services}>
      <AccountBoundary />
    </RootProviders>,
  );
}

async function pressControl(name: string, role = "button") {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

function findTasksTab() {
  return screen.findByRole(TAB_ROLE, { name: "Tasks" });
}

describe("signed out", () => {
  it("shows each field's error and sends nothing", async () => {
    const signUpSpy = jest.spyOn(services.authGateway, "signUp");
    await renderApp();
    await pressControl("Create an account");
    fireEvent.changeText(screen.getByLabelText("E-mail"), "ada@");
    fireEvent.changeText(screen.getByLabelText("Password"), "short");

    await pressControl("Create account");

    expect(await screen.findByText("That doesn't look like an e-mail address.")).toBeVisible();
    expect(screen.getByText("Use at least 8 characters.")).toBeVisible();
    expect(signUpSpy).not.toHaveBeenCalled();
  });

  it("reports an unreachable service and keeps what was typed", async () => {
    jest.spyOn(services.authGateway, "signIn").mockRejectedValue(new NetworkError("offline"));
    await renderApp();
    fireEvent.changeText(await screen.findByLabelText("E-mail"), USER.email);
    fireEvent.changeText(screen.getByLabelText("Password"), "a password");

    await pressControl("Sign in");

    expect(await screen.findByText(/can't be reached/)).toBeVisible();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("a password");
  });

  it("offers a new password after a magic link replaced the old one", async () => {
    const response = { customToken: USER.email, wasPasswordReplaced: true };
    jest.spyOn(services.functionsClient, "callFunction").mockResolvedValue(response);
    await services.keyValueStore.setItem("device/magicLinkSecret", "secret");
    await renderApp();

    await act(async () => services.incomingLinks.emit(buildAppLinkUrl("0".repeat(64))));

    await screen.findByText("Memories", { includeHiddenElements: true });
    expect(await screen.findByRole("button", { name: "Set a new password" })).toBeOnTheScreen();
  });

  it("sends a password reset, and sends it again", async () => {
    const resetSpy = jest.spyOn(services.authGateway, "sendPasswordReset");
    await renderApp();
    fireEvent.changeText(await screen.findByLabelText("E-mail"), " Ada@tuckaway.test");

    await pressControl("Forgot password?");
    await pressControl("Send it again");

    expect(await screen.findByText(/Sent again/)).toBeVisible();
    expect(resetSpy.mock.calls).toEqual([[USER.email], [USER.email]]);
  });
});

describe("signed in", () => {
  beforeEach(() => services.authGateway.setCurrentUser(USER));

  it("offers Retry when storage cannot be read", async () => {
    jest.spyOn(services.keyValueStore, "getItem").mockRejectedValueOnce(new Error("I/O error"));
    await renderApp();

    await pressControl("Retry");

    expect(await findTasksTab()).toBeVisible();
  });

  it("reports a rendering error and offers a restart", async () => {
    const error = new Error("rendering failed");
    const consoleSpy = jest.spyOn(console, "error").mockImplementation();
    await renderApp();
    await findTasksTab();
    const subscribeSpy = jest.spyOn(services.networkMonitor, "subscribe").mockImplementation(() => {
      throw error;
    });
    await pressControl("Settings", TAB_ROLE);
    subscribeSpy.mockRestore();
    consoleSpy.mockRestore();

    await pressControl("Restart Tuckaway");

    expect(await findTasksTab()).toBeVisible();
    expect(services.errorReporter.reportError).toHaveBeenCalledWith(error);
  });

  it("shows a toast that arrives after the session neither then nor to the next user", async () => {
    await renderApp();
    await findTasksTab();
    services.authGateway.setCurrentUser(null);
    await screen.findByLabelText("E-mail");

    await act(async () => showToast("Sent to Ada"));
    expect(screen.queryByText("Sent to Ada")).toBeNull();
    services.authGateway.setCurrentUser(buildAuthUser("ben@tuckaway.test"));

    await findTasksTab();
    expect(screen.queryByText("Sent to Ada")).toBeNull();
  });

  it("leaves app lock off on a device without a passcode", async () => {
    jest.spyOn(services.deviceSecurity, "authenticateOwner").mockResolvedValue("unavailable");
    await renderApp();
    await pressControl("Settings", TAB_ROLE);

    await pressControl("App lock", "switch");

    expect(await screen.findByText(/Set a passcode/)).toBeVisible();
    expect(screen.getByRole("switch", { name: "App lock" })).not.toBeChecked();
  });
});

describe("with app lock on", () => {
  beforeEach(async () => {
    services.authGateway.setCurrentUser(USER);
    await writeAppLockSetting(services.keyValueStore, USER.id, true);
  });

  it("starts locked, protects the app switcher and stays locked after a rejected prompt", async () => {
    jest.spyOn(services.deviceSecurity, "authenticateOwner").mockResolvedValue("rejected");
    const protectionSpy = jest.spyOn(services.deviceSecurity, "setAppSwitcherProtection");
    await renderApp();

    await pressControl("Unlock");

    expect(screen.getByText("Tuckaway is locked")).toBeVisible();
    expect(protectionSpy).toHaveBeenLastCalledWith(true);
  });

  it("hides the app in the background without unmounting it, and prompts on return", async () => {
    const setAppState = (appState: string) =>
      act(async () =>
        jest
          .mocked(AppState.addEventListener)
          .mock.calls.forEach(([, listener]) => listener(appState)),
      );
    await renderApp();
    await pressControl("Unlock");
    const tasksTab = await findTasksTab();

    await setAppState("background");
    expect(tasksTab).toBeOnTheScreen();
    expect(tasksTab).not.toBeVisible();

    await setAppState("active");
    await waitFor(() => expect(tasksTab).toBeVisible());
  });

  it("holds a link until the unlock, and stays signed in when the link fails", async () => {
    const callSpy = jest.spyOn(services.functionsClient, "callFunction");
    await services.keyValueStore.setItem("device/magicLinkSecret", "secret");
    await renderApp();
    await screen.findByText("Tuckaway is locked");

    await act(async () => services.incomingLinks.emit(buildAppLinkUrl("0".repeat(64))));
    expect(callSpy).not.toHaveBeenCalled();
    await pressControl("Unlock");

    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
    expect(await findTasksTab()).toBeVisible();
  });
});
