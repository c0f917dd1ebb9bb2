import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDayAndTime } from "../../../domain/formatDate";
import type { Task } from "../../../domain/task";
import { AREA_APPEARANCE, type IconName } from "../../theme/appearance";
import { useThemeColors, type ColorToken } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { IconDisc } from "../base/IconDisc";
import { useCardStyle } from "../base/SurfaceCard";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";
import { REMINDER_OFFSET_LABELS } from "./reminderLabels";

type TaskRowProps = {
  task: Task;
  now: number;
  sourceTitle?: string;
  isSelected?: boolean;
  onPress: () => void;
  onToggle: () => void;
};

export function TaskRow({
  task,
  now,
  sourceTitle,
  isSelected,
  onPress,
  onToggle,
}: TaskRowProps): ReactNode {
  const colors = useThemeColors();
  const cardStyle = useCardStyle(isSelected);
  const { title, done, dueAt, remindOffsetMin } = task;
  const area = AREA_APPEARANCE[task.area];
  const isOverdue = !done && dueAt !== null && dueAt < now;
  return (
    <View style={[cardStyle, styles.card]}>
      <TouchTarget
        role="checkbox"
        aria-checked={done}
        aria-label={title}
        style={styles.checkboxTarget}
        onPress={onToggle}
      >
        <View
          style={[
            styles.checkbox,
            done
              ? { backgroundColor: colors.primary, borderColor: colors.primary }
              : { borderColor: colors.gold },
          ]}
        >
          {done && <ThemedIcon name="checkmark" size={18} color="onPrimary" />}
        </View>
      </TouchTarget>
      <TouchTarget
        testID="task-row"
        accessibilityHint="Edits the task"
        style={styles.body}
        onPress={onPress}
      >
        <View style={styles.text}>
          <ThemedText
            variant="heading"
            color={done ? "mutedText" : "text"}
            style={done && styles.doneTitle}
          >
            {title}
          </ThemedText>
          <View style={styles.details}>
            {dueAt !== null && (
              <Detail
                icon="calendar-outline"
                text={formatDayAndTime(dueAt, now)}
                color={isOverdue ? "gold" : "mutedText"}
              />
            )}
            {!done && dueAt !== null && remindOffsetMin !== null && (
              <Detail icon="notifications-outline" text={REMINDER_OFFSET_LABELS[remindOffsetMin]} />
            )}
            {sourceTitle && <Detail icon="link-outline" text={sourceTitle} />}
          </View>
        </View>
        {task.area !== "none" && (
          <View role="img" aria-label={area.label}>
            <IconDisc icon={area.icon} size={36} fill={area.tint} />
          </View>
        )}
      </TouchTarget>
    </View>
  );
}

function Detail({
  icon,
  text,
  color = "mutedText",
}: {
  icon: IconName;
  text: string;
  color?: ColorToken;
}): ReactNode {
  return (
    <View style={styles.detail}>
      <ThemedIcon name={icon} size={14} color={color} />
      <ThemedText variant="metadata" color={color} numberOfLines={2} style={styles.detailText}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, padding: 0 },
  checkboxTarget: { alignItems: "center", justifyContent: "center", width: 56 },
  checkbox: {
    alignItems: "center",
    justifyContent: "center",
    width: 26,
    height: 26,
    borderWidth: 1.5,
    borderRadius: radii.sm,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  doneTitle: { textDecorationLine: "line-through" },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: 2 },
  detail: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  detailText: { flexShrink: 1 },
});
