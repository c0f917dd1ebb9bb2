import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../../theme/appearance";
import type { ColorToken } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import { IconDisc } from "../base/IconDisc";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";

const MAX_DISC_SIZE = 88;

type ButtonVariant = "primary" | "secondary" | "danger";

const DISC_APPEARANCE: Record<
  ButtonVariant,
  { size: number; fill: ColorToken; color: ColorToken }
> = {
  primary: { size: MAX_DISC_SIZE, fill: "primary", color: "onPrimary" },
  secondary: { size: 64, fill: "tile", color: "text" },
  danger: { size: 64, fill: "tile", color: "danger" },
};

type RecorderButtonProps = {
  label: string;
  icon: IconName;
  variant: ButtonVariant;
  disabled: boolean;
  onPress: () => void;
};

export function RecorderButton({
  label,
  icon,
  variant,
  ...targetProps
}: RecorderButtonProps): ReactNode {
  return (
    <TouchTarget {...targetProps} aria-label={label} style={styles.button}>
      <View style={styles.discFrame}>
        <IconDisc icon={icon} {...DISC_APPEARANCE[variant]} />
      </View>
      <ThemedText variant="secondaryStrong" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 140, alignItems: "center", gap: spacing.sm },
  discFrame: { height: MAX_DISC_SIZE, justifyContent: "center" },
});
