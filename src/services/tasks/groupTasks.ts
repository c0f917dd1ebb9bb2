import { endOfDay } from "date-fns";
import { groupBy } from "es-toolkit";

import type { Task } from "../../../domain/task";

const GROUP_NAMES = ["Overdue", "Today", "Upcoming", "No date", "Done"] as const;

type TaskGroup = { name: (typeof GROUP_NAMES)[number]; tasks: Task[] };

/** Returns the groups that have tasks, in display order. Days follow the device's time zone. */
export function groupTasks(tasks: Task[], now: number): TaskGroup[] {
  const endOfToday = endOfDay(now).getTime();
  const tasksByGroup: Partial<Record<TaskGroup["name"], Task[]>> = groupBy(
    tasks,
    ({ done, dueAt }) => {
      if (done) return "Done";
      if (dueAt === null) return "No date";
      if (dueAt < now) return "Overdue";
      return dueAt <= endOfToday ? "Today" : "Upcoming";
    },
  );
  return GROUP_NAMES.flatMap((name) => {
    const groupedTasks = tasksByGroup[name];
    return groupedTasks ? { name, tasks: groupedTasks.sort(compareTasks) } : [];
  });
}

/** Most recently done, then soonest due, then newest. */
function compareTasks(first: Task, second: Task): number {
  return (
    (second.doneAt ?? 0) - (first.doneAt ?? 0) ||
    (first.dueAt ?? 0) - (second.dueAt ?? 0) ||
    second.createdAt - first.createdAt
  );
}
