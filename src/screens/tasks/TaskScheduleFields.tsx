import { isSameDay } from "date-fns";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

import { REMINDER_OFFSETS_MIN } from "../../../domain/task";
import { ChipGroup } from "../../components/base/ChipGroup";
import { ChoiceChip } from "../../components/base/ChoiceChip";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { REMINDER_OFFSET_LABELS } from "../../components/tasks/reminderLabels";
import { useNotificationPermission } from "../../hooks/tasks/useNotificationPermission";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { getDefaultDueTime, listDueDateOptions } from "../../services/tasks/dueDateOptions";
import type { TaskValues } from "../../services/tasks/taskForm";
import { ReminderNotice } from "./ReminderNotice";

export function TaskScheduleFields({ control }: { control: Control<TaskValues> }): ReactNode {
  const { DateTimeField } = useServices();
  const { permission } = useNotificationPermission();
  const now = useNow();
  const { field: dueField } = useController({ control, name: "dueAt" });
  const { field: offsetField, fieldState } = useController({ control, name: "remindOffsetMin" });
  const dueAt = dueField.value;

  function setDueAt(newDueAt: number | null): void {
    dueField.onChange(newDueAt);
    // A reminder needs a due date, and setting the offset again validates it against the new one.
    offsetField.onChange(newDueAt === null ? null : offsetField.value);
  }

  return (
    <>
      <ChipGroup label="Due">
        <ChoiceChip label="No date" isSelected={dueAt === null} onPress={() => setDueAt(null)} />
        {listDueDateOptions(now).map((option) => (
          <ChoiceChip
            key={option.label}
            label={option.label}
            isSelected={dueAt !== null && isSameDay(dueAt, option.dueAt)}
            onPress={() => setDueAt(option.dueAt)}
          />
        ))}
        {dueAt === null && (
          <ChoiceChip
            label="Pick a date"
            icon="calendar-outline"
            isSelected={false}
            onPress={() => setDueAt(getDefaultDueTime(new Date(now), now))}
          />
        )}
      </ChipGroup>
      {dueAt !== null && (
        <>
          <DateTimeField value={dueAt} onChange={setDueAt} />
          {fieldState.error?.message && (
            <NoticeBanner variant="error" message={fieldState.error.message} />
          )}
          <ChipGroup label="Reminder">
            {[null, ...REMINDER_OFFSETS_MIN].map((offsetMin) => (
              <ChoiceChip
                key={String(offsetMin)}
                label={offsetMin === null ? "None" : REMINDER_OFFSET_LABELS[offsetMin]}
                isSelected={offsetField.value === offsetMin}
                onPress={() => offsetField.onChange(offsetMin)}
              />
            ))}
          </ChipGroup>
        </>
      )}
      {offsetField.value !== null && permission !== "undetermined" && <ReminderNotice />}
    </>
  );
}
