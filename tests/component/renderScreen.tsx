import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { createFakeServices, type FakeServices } from "../../dev/fakes/createFakeServices";
import { RootProviders } from "../../src/navigation/RootProviders";
import { RootStackNavigator } from "../../src/navigation/RootStackNavigator";
import { SessionProviders } from "../../src/navigation/SessionProviders";
import { openLibrary } from "../../src/services/library/openLibrary";
import { useAppLockStore } from "../../src/stores/appLockStore";
import { useCaptureSheetStore } from "../../src/stores/captureSheetStore";
import { useFeedbackStore } from "../../src/stores/feedbackStore";
import type { Library } from "../../src/types/library";
import type { RootStackParamList } from "../../src/types/navigation";

export const TEST_USER_ID = "user-1";

export type TestSession = { userId: string; library: Library; services: FakeServices };

const openLibraries: Library[] = [];

beforeEach(() => setWindowWidth(393));

afterEach(async () => {
  await act(() => Promise.all(openLibraries.splice(0).map((library) => library.close())));
  useAppLockStore.setState(useAppLockStore.getInitialState());
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  useCaptureSheetStore.setState(useCaptureSheetStore.getInitialState());
});

export function setWindowWidth(width: number) {
  Dimensions.set({ window: { width, height: 852, scale: 2, fontScale: 1 } });
}

/** Opens the real library on in-memory services, so that a test can arrange data before rendering. */
export async function createTestSession(services = createFakeServices()): Promise<TestSession> {
  const library = await openLibrary(services, TEST_USER_ID);
  openLibraries.push(library);
  return { userId: TEST_USER_ID, library, services };
}

/** Renders the signed-in app at a route. A tab is `renderScreen(session, "Main", { screen: "Ask" })`. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  session: TestSession,
  name: Name,
  params?: RootStackParamList[Name],
) {
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const routes = name === "Main" ? [{ name, params }] : [{ name: "Main" }, { name, params }];
  await renderAsync(
    <RootProviders services={session.services}>
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <SessionProviders session={session}>
          <RootStackNavigator />
        </SessionProviders>
      </NavigationContainer>
    </RootProviders>,
  );
  return { navigation };
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}
