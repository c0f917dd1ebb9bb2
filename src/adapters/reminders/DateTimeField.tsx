import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { startOfMinute } from "date-fns";
import { useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { formatDay, formatTime } from "../../../domain/formatDate";
import { ActionButton } from "../../components/base/ActionButton";
import { useThemeColors } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import type { DateTimeFieldProps } from "../../types/reminderServices";

/** iOS has one inline picker for date and time; Android has a dialog for each. */
export function DateTimeField({ value, onChange }: DateTimeFieldProps): ReactNode {
  const colors = useThemeColors();
  const [mountedAt] = useState(Date.now);
  const pickerProps = {
    value: new Date(value),
    onValueChange: (_event: unknown, date: Date) => onChange(startOfMinute(date).getTime()),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel="Due date and time"
        mode="datetime"
        display="compact"
        accentColor={colors.link}
        style={styles.inlinePicker}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      <ActionButton
        variant="secondary"
        icon="calendar-outline"
        label={formatDay(value, mountedAt)}
        accessibilityHint="Changes the due date"
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: "date" })}
      />
      <ActionButton
        variant="secondary"
        icon="time-outline"
        label={formatTime(value)}
        accessibilityHint="Changes the due time"
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: "time" })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: "flex-start" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
