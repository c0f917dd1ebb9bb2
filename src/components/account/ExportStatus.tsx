import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { NoticeBanner } from "../base/NoticeBanner";
import { ThemedText } from "../base/ThemedText";

type ExportProgressBarProps = { completedCount?: number; totalCount?: number };

const MAX_LISTED_TITLE_COUNT = 5;

export function ExportProgressBar({
  completedCount = 0,
  totalCount,
}: ExportProgressBarProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={styles.progress}>
      <ThemedText variant="secondaryStrong">
        {totalCount ? `Adding memory ${completedCount + 1} of ${totalCount}` : "Getting ready…"}
      </ThemedText>
      <View style={styles.bar}>
        <ProgressBar
          aria-label="Export progress"
          progress={totalCount ? completedCount / totalCount : 0}
          color={colors.link}
          style={[styles.bar, { backgroundColor: colors.tile }]}
        />
      </View>
      <ThemedText variant="metadata" color="mutedText">
        Keep Tuckaway open until it finishes.
      </ThemedText>
    </View>
  );
}

export function MissingMediaNotice({ titles }: { titles: string[] }): ReactNode {
  const lines = titles.slice(0, MAX_LISTED_TITLE_COUNT).map((title) => `• ${title}`);
  const unlistedCount = titles.length - lines.length;
  if (unlistedCount > 0) lines.push(`• ${unlistedCount} more, listed in missing-files.txt`);
  const heading = "These files couldn't be downloaded, so only their text is included:";
  return <NoticeBanner variant="warning" message={[heading, ...lines].join("\n")} />;
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
