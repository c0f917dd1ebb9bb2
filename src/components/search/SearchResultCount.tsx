import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatCount } from "../../../domain/format";
import { spacing } from "../../theme/tokens";
import { AnnouncedText } from "../base/AnnouncedText";
import { NoticeBanner } from "../base/NoticeBanner";

type SearchResultCountProps = { totalCount: number; correctedQuery: string | null };

export function SearchResultCount({
  totalCount,
  correctedQuery,
}: SearchResultCountProps): ReactNode {
  return (
    <View style={styles.container}>
      {correctedQuery !== null && (
        <NoticeBanner message={`Showing results for ${correctedQuery}`} />
      )}
      <AnnouncedText variant="label" color="gold" text={formatCount(totalCount, "result")} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.sm },
});
