import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, type ComponentProps, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { ThemedText } from "./ThemedText";

type AnnouncedTextProps = Omit<ComponentProps<typeof ThemedText>, "children"> & { text: string };

/** Text that a screen reader speaks when it appears or changes. iOS has no live regions. */
export function AnnouncedText({ text, ...textProps }: AnnouncedTextProps): ReactNode {
  // Undefined outside a screen. Other tabs and covered screens stay mounted, and must stay silent.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!navigation || navigation.isFocused()) AccessibilityInfo.announceForAccessibility(text);
  }, [text, navigation]);
  return <ThemedText {...textProps}>{text}</ThemedText>;
}
