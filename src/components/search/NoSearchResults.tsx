import type { ReactNode } from "react";

import type { LifeArea } from "../../../domain/area";
import { truncateText } from "../../../domain/truncateText";
import { AREA_APPEARANCE } from "../../theme/appearance";
import { ActionButton } from "../base/ActionButton";
import { EmptyState } from "../base/EmptyState";

type NoSearchResultsProps = {
  query: string;
  area: LifeArea | null;
  onClearArea: () => void;
  onAsk: () => void;
};

const MAX_QUOTED_QUERY_LENGTH = 60;

export function NoSearchResults({
  query,
  area,
  onClearArea,
  onAsk,
}: NoSearchResultsProps): ReactNode {
  const quotedQuery = `“${truncateText(query.replace(/["“”]/g, ""), MAX_QUOTED_QUERY_LENGTH)}”`;
  return (
    <EmptyState
      icon="search-outline"
      title={area ? `No results in ${AREA_APPEARANCE[area].label}` : "No results"}
      message={
        area
          ? `Nothing here matches ${quotedQuery}. It may be filed under another area.`
          : `Nothing matches ${quotedQuery}. Try fewer words, or ask in your own words.`
      }
    >
      {area && <ActionButton label="Search all areas" onPress={onClearArea} />}
      <ActionButton
        variant={area ? "secondary" : "primary"}
        icon="chatbubble-ellipses-outline"
        label="Ask instead"
        onPress={onAsk}
      />
    </EmptyState>
  );
}
