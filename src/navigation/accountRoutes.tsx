import type { ReactNode } from "react";

import { DeleteAccountScreen } from "../screens/account/DeleteAccountScreen";
import { ExportScreen } from "../screens/account/ExportScreen";
import { PrivacyScreen } from "../screens/account/PrivacyScreen";
import { RootStack } from "./RootStack";

export type AccountParamList = { Export: undefined; Privacy: undefined; DeleteAccount: undefined };

export function renderAccountRoutes(): ReactNode {
  return (
    <>
      <RootStack.Screen name="Export" component={ExportScreen} />
      <RootStack.Screen name="Privacy" component={PrivacyScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  );
}
