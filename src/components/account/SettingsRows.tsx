import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { useThemeColors, type ColorToken } from "../../theme/colors";
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, PRESSED_OPACITY, spacing } from "../../theme/tokens";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";

type RowTextProps = { label: string; description: string; labelColor?: ColorToken };
type RowProps = RowTextProps & { disabled?: boolean };
type ActionRowProps = RowProps & { onPress: () => void };
type SwitchRowProps = RowProps & { value: boolean; onChange: (value: boolean) => void };

export function ActionRow({ disabled, onPress, ...textProps }: ActionRowProps): ReactNode {
  return (
    <TouchTarget
      aria-label={textProps.label}
      accessibilityHint={textProps.description}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowText {...textProps} />
      <ThemedIcon name="chevron-forward" size={20} color="mutedText" />
    </TouchTarget>
  );
}

/** The whole row is the control, which gives the switch a full-size target and one label. */
export function SwitchRow({ value, disabled, onChange, ...textProps }: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={textProps.label}
      accessibilityHint={textProps.description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      // Not a TouchTarget, which would also dim the description that says why it is disabled.
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowText {...textProps} />
      <View aria-hidden style={[styles.switch, disabled && styles.disabled]}>
        <Switch value={value} color={colors.link} />
      </View>
    </Pressable>
  );
}

function RowText({ label, description, labelColor }: RowTextProps): ReactNode {
  return (
    <View style={styles.text}>
      <ThemedText color={labelColor}>{label}</ThemedText>
      <ThemedText variant="metadata" color="mutedText">
        {description}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
  switch: { pointerEvents: "none" },
});
