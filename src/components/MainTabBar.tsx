import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import type { IconName } from "../theme/appearance";
import { useThemeColors } from "../theme/colors";
import { MAX_CONTENT_WIDTH, radii, spacing } from "../theme/tokens";
import type { TabParamList } from "../types/navigation";
import { IconButton } from "./base/IconButton";
import { ThemedIcon } from "./base/ThemedIcon";
import { ThemedText } from "./base/ThemedText";
import { TouchTarget } from "./base/TouchTarget";

type MainTabBarProps = BottomTabBarProps & { onCapture: () => void };
type TabDefinition = { name: keyof TabParamList; icon: IconName; selectedIcon: IconName };

const TAB_HEIGHT = 62;
const CAPTURE_BUTTON_SIZE = 64;
/** How far the Capture button rises above the bar; a tab's content keeps this much clear. */
export const CAPTURE_BUTTON_OVERHANG = 16;
export const TAB_BAR_HEIGHT = TAB_HEIGHT + CAPTURE_BUTTON_OVERHANG;

const LEADING_TABS: TabDefinition[] = [
  { name: "Home", icon: "home-outline", selectedIcon: "home" },
  { name: "Ask", icon: "chatbubble-ellipses-outline", selectedIcon: "chatbubble-ellipses" },
];
const TRAILING_TABS: TabDefinition[] = [
  { name: "Tasks", icon: "checkmark-circle-outline", selectedIcon: "checkmark-circle" },
  { name: "Settings", icon: "settings-outline", selectedIcon: "settings" },
];

export function MainTabBar({ state, navigation, insets, onCapture }: MainTabBarProps): ReactNode {
  const colors = useThemeColors();

  function renderTab({ name, icon, selectedIcon }: TabDefinition): ReactNode {
    const routeIndex = state.routeNames.indexOf(name);
    const isSelected = state.index === routeIndex;
    const color = isSelected ? "text" : "mutedText";
    return (
      <TouchTarget
        key={name}
        // iOS has no trait for a tab, so VoiceOver would read one as plain text.
        role={Platform.OS === "ios" ? "button" : "tab"}
        aria-selected={isSelected}
        style={styles.tab}
        onPress={() => {
          // useScrollToTop listens for this event.
          navigation.emit({
            type: "tabPress",
            target: state.routes[routeIndex]?.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        }}
      >
        {isSelected && <View style={[styles.indicator, { backgroundColor: colors.gold }]} />}
        <ThemedIcon name={isSelected ? selectedIcon : icon} size={23} color={color} />
        <ThemedText color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
          {name}
        </ThemedText>
      </TouchTarget>
    );
  }

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.divider },
        { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {LEADING_TABS.map(renderTab)}
        <IconButton
          icon="add"
          label="Capture"
          iconSize={32}
          color="onPrimary"
          fill="primary"
          style={styles.captureButton}
          onPress={onCapture}
        />
        {TRAILING_TABS.map(renderTab)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: 1 },
  tabs: { flexDirection: "row", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, height: TAB_HEIGHT },
  indicator: { position: "absolute", top: -1, width: 32, height: 3, borderRadius: radii.pill },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  captureButton: {
    width: CAPTURE_BUTTON_SIZE,
    height: CAPTURE_BUTTON_SIZE,
    marginTop: -CAPTURE_BUTTON_OVERHANG,
    marginHorizontal: spacing.sm,
    boxShadow: "0 4px 12px rgba(23, 34, 59, 0.22)",
  },
});
