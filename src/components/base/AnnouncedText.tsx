import { useEffect, type ComponentProps, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { ThemedText } from "./ThemedText";

type AnnouncedTextProps = Omit<ComponentProps<typeof ThemedText>, "children"> & { text: string };

/** Text that a screen reader speaks when it appears or changes. iOS has no live regions. */
export function AnnouncedText({ text, ...textProps }: AnnouncedTextProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <ThemedText {...textProps}>{text}</ThemedText>;
}
