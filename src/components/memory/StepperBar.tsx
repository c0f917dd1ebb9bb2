import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AnnouncedText } from "../base/AnnouncedText";
import { IconButton } from "../base/IconButton";

type StepperBarProps = {
  noun: "Page" | "Match";
  index: number;
  count: number;
  onChange: (index: number) => void;
};

/** "Page 2 of 3" between previous and next buttons, which wrap at either end. */
export function StepperBar({ noun, index, count, onChange }: StepperBarProps): ReactNode {
  const disabled = count < 2;
  return (
    <View style={styles.bar}>
      <IconButton
        icon={noun === "Page" ? "chevron-back" : "chevron-up"}
        label={`Previous ${noun.toLowerCase()}`}
        disabled={disabled}
        onPress={() => onChange((index + count - 1) % count)}
      />
      <AnnouncedText
        variant="secondaryStrong"
        text={`${noun} ${index + 1} of ${count}`}
        style={styles.label}
      />
      <IconButton
        icon={noun === "Page" ? "chevron-forward" : "chevron-down"}
        label={`Next ${noun.toLowerCase()}`}
        disabled={disabled}
        onPress={() => onChange((index + 1) % count)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  label: { flexShrink: 1, minWidth: 120, textAlign: "center" },
});
