import type Ionicons from "@expo/vector-icons/Ionicons";

import type { Area } from "../../domain/area";
import type { MemoryKind } from "../../domain/memory";
import type { ColorToken } from "./colors";

export type IconName = keyof typeof Ionicons.glyphMap;

export const AREA_APPEARANCE: Record<Area, { label: string; icon: IconName; tint: ColorToken }> = {
  school: { label: "School", icon: "school-outline", tint: "schoolTint" },
  home: { label: "Home", icon: "home-outline", tint: "homeTint" },
  family: { label: "Family", icon: "people-outline", tint: "familyTint" },
  health: { label: "Health", icon: "medkit-outline", tint: "healthTint" },
  work: { label: "Work", icon: "briefcase-outline", tint: "workTint" },
  money: { label: "Money", icon: "wallet-outline", tint: "moneyTint" },
  ideas: { label: "Ideas", icon: "bulb-outline", tint: "ideasTint" },
  none: { label: "No area", icon: "ellipse-outline", tint: "tile" },
};

export const MEMORY_KIND_ICONS: Record<MemoryKind, IconName> = {
  voice: "mic-outline",
  meeting: "people-outline",
  note: "create-outline",
  photo: "camera-outline",
  scan: "scan-outline",
  document: "document-text-outline",
};
