import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { IconName } from "../../theme/appearance";
import { useThemeColors, type ColorToken } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { ThemedIcon } from "./ThemedIcon";
import { ThemedText } from "./ThemedText";
import { TouchTarget, type TouchTargetProps } from "./TouchTarget";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

type ActionButtonProps = Omit<TouchTargetProps, "children"> & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorToken; label: ColorToken }> = {
  primary: { fill: "primary", label: "onPrimary" },
  secondary: { fill: "tile", label: "text" },
  danger: { fill: "dangerFill", label: "danger" },
  text: { label: "link" },
};

export function ActionButton({
  label,
  variant = "primary",
  icon,
  isBusy = false,
  disabled,
  style,
  ...targetProps
}: ActionButtonProps): ReactNode {
  const colors = useThemeColors();
  const { fill, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <TouchTarget
      {...targetProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, fill ? { backgroundColor: colors[fill] } : styles.textButton, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <ThemedIcon name={icon} size={20} color={labelColor} />}
      <ThemedText variant="bodyStrong" color={labelColor} style={styles.label}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  textButton: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: "center" },
});
