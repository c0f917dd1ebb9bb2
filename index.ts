import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { readAppConfiguration } from "./src/adapters/appConfiguration";
import { createDeviceServices } from "./src/adapters/createDeviceServices";
import { createFirebaseClients } from "./src/adapters/firebase/createFirebaseClients";
import { startSentry } from "./src/adapters/sentry";

const configuration = readAppConfiguration();
const errorReporter = startSentry(configuration.EXPO_PUBLIC_SENTRY_DSN);
const functionsUrl = configuration.EXPO_PUBLIC_FUNCTIONS_URL;
const firebase = createFirebaseClients(
  {
    apiKey: configuration.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: configuration.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: configuration.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  functionsUrl,
);
const services = createDeviceServices({ firebase, functionsUrl, errorReporter });

registerRootComponent(() => createElement(App, { services }));
