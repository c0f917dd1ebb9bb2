import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import { ActionButton } from "../base/ActionButton";
import { useHasTwoPanes } from "../base/TwoPaneLayout";
import { CAPTURE_BUTTON_OVERHANG } from "../MainTabBar";
import { StepperBar } from "./StepperBar";

type ReaderToolbarProps = {
  hasSelection: boolean;
  matchIndex: number;
  matchCount: number;
  onChangeMatch: (matchIndex: number) => void;
  onMakeTask: () => void;
};

/** Offers a task for the selected text, or else steps through the matches of a search. */
export function ReaderToolbar({
  hasSelection,
  matchIndex,
  matchCount,
  onChangeMatch,
  onMakeTask,
}: ReaderToolbarProps): ReactNode {
  const colors = useThemeColors();
  const marginBottom = useHasTwoPanes() ? CAPTURE_BUTTON_OVERHANG : 0;
  if (!hasSelection && matchCount < 2) return null;
  return (
    <View style={[styles.toolbar, { borderColor: colors.divider, marginBottom }]}>
      {hasSelection ? (
        <ActionButton
          icon="checkmark-circle-outline"
          label="Make task from selection"
          onPress={onMakeTask}
        />
      ) : (
        <StepperBar noun="Match" index={matchIndex} count={matchCount} onChange={onChangeMatch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderTopWidth: 1 },
});
