import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { LIFE_AREAS, type Area, type LifeArea } from "../../../domain/area";
import { AREA_APPEARANCE } from "../../theme/appearance";
import { spacing } from "../../theme/tokens";
import { ChipGroup } from "./ChipGroup";
import { ChoiceChip } from "./ChoiceChip";

type AreaFilterProps = { value: LifeArea | null; onChange: (area: LifeArea | null) => void };
type AreaPickerProps = { value: Area; onChange: (area: Area) => void };

/** One scrolling row that filters a list; null stands for every area. */
export function AreaFilter({ value, onChange }: AreaFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.filterContent}
    >
      <ChoiceChip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      <LifeAreaChips value={value} onChange={onChange} />
    </ScrollView>
  );
}

/** A form field; pressing the selected chip clears it. */
export function AreaPicker({ value, onChange }: AreaPickerProps): ReactNode {
  return (
    <ChipGroup label="Life area">
      <LifeAreaChips
        value={value === "none" ? null : value}
        onChange={(area) => onChange(area ?? "none")}
      />
    </ChipGroup>
  );
}

function LifeAreaChips({ value, onChange }: AreaFilterProps): ReactNode {
  return LIFE_AREAS.map((area) => (
    <ChoiceChip
      key={area}
      label={AREA_APPEARANCE[area].label}
      icon={AREA_APPEARANCE[area].icon}
      isSelected={value === area}
      onPress={() => onChange(value === area ? null : area)}
    />
  ));
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  filterContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
