import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../../theme/appearance";
import { spacing } from "../../theme/tokens";
import { IconDisc } from "../base/IconDisc";
import { SurfaceCard } from "../base/SurfaceCard";
import { ThemedText } from "../base/ThemedText";

type TopicCardProps = { icon: IconName; title: string; children: ReactNode };

export function TopicCard({ icon, title, children }: TopicCardProps): ReactNode {
  return (
    <SurfaceCard>
      <View style={styles.header}>
        <IconDisc icon={icon} size={40} color="gold" />
        <ThemedText role="heading" variant="heading" style={styles.title}>
          {title}
        </ThemedText>
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1, paddingTop: spacing.xs },
});
