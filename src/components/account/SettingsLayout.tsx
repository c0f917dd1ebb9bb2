import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_CONTENT_WIDTH } from "../../theme/tokens";
import { FormScrollView } from "../base/FormScrollView";
import { ScreenHeader } from "../base/ScreenHeader";
import { ScreenLayout } from "../base/ScreenLayout";

type SettingsLayoutProps = {
  title: string;
  /** Omitted on the Settings tab itself. */
  onBack?: () => void;
  children: ReactNode;
};

export function SettingsLayout({ title, onBack, children }: SettingsLayoutProps): ReactNode {
  return (
    <ScreenLayout hasTabBar={!onBack}>
      <View style={styles.header}>
        <ScreenHeader title={title} onBack={onBack} />
      </View>
      <FormScrollView>{children}</FormScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
});
