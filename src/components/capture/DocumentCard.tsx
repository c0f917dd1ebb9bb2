import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatFileSize } from "../../../domain/fileSize";
import { FILE_EXTENSIONS } from "../../../domain/media";
import { MEMORY_KIND_ICONS } from "../../theme/appearance";
import { spacing } from "../../theme/tokens";
import type { DraftDocument } from "../../types/captureDraft";
import { IconDisc } from "../base/IconDisc";
import { SurfaceCard } from "../base/SurfaceCard";
import { ThemedText } from "../base/ThemedText";

export function DocumentCard({ fileName, mime, sizeBytes }: DraftDocument): ReactNode {
  return (
    <SurfaceCard style={styles.card}>
      <IconDisc icon={MEMORY_KIND_ICONS.document} size={72} fill="homeTint" />
      <ThemedText variant="label" color="gold" style={styles.type}>
        {FILE_EXTENSIONS[mime]} · {formatFileSize(sizeBytes)}
      </ThemedText>
      <ThemedText variant="heading" numberOfLines={4} style={styles.text}>
        {fileName}
      </ThemedText>
      <ThemedText variant="secondary" color="mutedText" style={styles.text}>
        Save it, and Tuckaway reads the text so that you can search it and ask about it.
      </ThemedText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.xs, padding: spacing.xl },
  type: { marginTop: spacing.md },
  text: { maxWidth: "100%", textAlign: "center" },
});
