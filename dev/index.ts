import { registerRootComponent } from "expo";
import { createElement, use } from "react";
import { Platform } from "react-native";

import { App } from "../App";

// Imported lazily, because each module loads libraries that exist only on its own platform.
const servicesPromise =
  Platform.OS === "web"
    ? import("./preview/createPreviewServices").then((module) => module.createPreviewServices())
    : import("./app/createPhoneServices").then((module) => module.createPhoneServices());

registerRootComponent(function DevApp() {
  return createElement(App, { services: use(servicesPromise) });
});
