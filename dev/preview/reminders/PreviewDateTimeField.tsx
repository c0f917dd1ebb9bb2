import { format } from "date-fns";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

import { useThemeColors } from "../../../src/theme/colors";
import { radii, spacing } from "../../../src/theme/tokens";
import type { DateTimeFieldProps } from "../../../src/types/reminderServices";

export function PreviewDateTimeField({ value, onChange }: DateTimeFieldProps): ReactNode {
  const colors = useThemeColors();
  const colorScheme = useColorScheme();
  return (
    <input
      type="datetime-local"
      aria-label="Due date and time"
      value={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(Date.parse(target.value))}
      style={{
        colorScheme,
        padding: spacing.md,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: radii.md,
        background: colors.card,
        color: colors.text,
        font: "16px Roboto, system-ui",
      }}
    />
  );
}
