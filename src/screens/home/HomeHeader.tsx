import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { LifeArea } from "../../../domain/area";
import { ActionButton } from "../../components/base/ActionButton";
import { AreaFilter } from "../../components/base/AreaChips";
import { PocketLogo } from "../../components/base/PocketLogo";
import { ScreenHeader } from "../../components/base/ScreenHeader";
import { ThemedIcon } from "../../components/base/ThemedIcon";
import { ThemedText } from "../../components/base/ThemedText";
import { TouchTarget } from "../../components/base/TouchTarget";
import { SEARCH_LABEL } from "../../components/search/SearchField";
import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { CaptureDraftNotices } from "../capture/CaptureDraftNotices";
import { TimeZoneNotice } from "../TimeZoneNotice";
import { NoteDraftNotice, SyncNotice } from "./HomeNotices";

type HomeHeaderProps = { area: LifeArea | null; onChangeArea: (area: LifeArea | null) => void };

const MAX_FONT_SCALE_FOR_FULL_LABEL = 1.1;

export function HomeHeader({ area, onChangeArea }: HomeHeaderProps): ReactNode {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const hasLargeText = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_FULL_LABEL;
  return (
    <View style={styles.header}>
      <ScreenHeader title="Memories">
        <PocketLogo size={44} />
      </ScreenHeader>
      <View style={styles.column}>
        <View style={styles.searchRow}>
          <TouchTarget
            aria-label={SEARCH_LABEL}
            style={[
              styles.searchBar,
              { backgroundColor: colors.card, borderColor: colors.controlBorder },
            ]}
            onPress={() => navigation.navigate("Search")}
          >
            <ThemedIcon name="search-outline" size={20} color="mutedText" />
            <ThemedText color="mutedText" style={styles.searchLabel}>
              {hasLargeText ? "Search" : SEARCH_LABEL}
            </ThemedText>
          </TouchTarget>
          <ActionButton
            icon="chatbubble-ellipses-outline"
            label="Ask"
            onPress={() => navigation.navigate("Main", { screen: "Ask" })}
          />
        </View>
        <SyncNotice />
        <NoteDraftNotice />
        <CaptureDraftNotices />
      </View>
      <TimeZoneNotice />
      <AreaFilter value={area} onChange={onChangeArea} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  column: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  searchRow: { flexDirection: "row", gap: spacing.sm },
  searchBar: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  searchLabel: { flex: 1 },
});
