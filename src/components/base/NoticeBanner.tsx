import type { ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import type { IconName } from "../../theme/appearance";
import { useThemeColors, type ColorToken } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { ActionButton } from "./ActionButton";
import { AnnouncedText } from "./AnnouncedText";
import { ThemedIcon } from "./ThemedIcon";

type NoticeVariant = "info" | "warning" | "error";

export type NoticeBannerProps = {
  message: string;
  variant?: NoticeVariant;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

const VARIANT_APPEARANCE: Record<
  NoticeVariant,
  { fill: ColorToken; accent: ColorToken; icon: IconName }
> = {
  info: { fill: "tile", accent: "mutedText", icon: "information-circle-outline" },
  warning: { fill: "moneyTint", accent: "gold", icon: "alert-circle-outline" },
  error: { fill: "dangerFill", accent: "danger", icon: "alert-circle-outline" },
};

/** With less room than this, the action moves under the message. */
const MIN_MESSAGE_WIDTH = 200;

export function NoticeBanner({
  message,
  variant = "info",
  icon,
  action,
  style,
}: NoticeBannerProps): ReactNode {
  const colors = useThemeColors();
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  const appearance = VARIANT_APPEARANCE[variant];
  return (
    <View style={[styles.banner, { backgroundColor: colors[appearance.fill] }, style]}>
      <View style={[styles.content, { flexBasis }]}>
        <ThemedIcon name={icon ?? appearance.icon} size={20} color={appearance.accent} />
        <AnnouncedText variant="secondary" text={message} style={styles.message} />
      </View>
      {action && <ActionButton variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
});
