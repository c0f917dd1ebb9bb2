import { useDeferredValue, useMemo, useState } from "react";
import { z } from "zod";

import type { Task } from "../../../domain/task";
import { MAX_SUGGESTION_COUNT, suggestTasks } from "../../services/tasks/suggestTasks";
import type { TaskValues } from "../../services/tasks/taskForm";
import { DISMISSED_SUGGESTIONS_SEGMENT } from "../../services/userStorage";
import type { MemoryContent } from "../../types/memoryIndex";
import { useStoredValue } from "../useStoredValue";

type TaskSuggestions = {
  suggestions: TaskValues[];
  dismissSuggestion: (suggestion: TaskValues) => void;
};

const dismissedTitlesSchema = z.array(z.string());

export function useTaskSuggestions(
  { memory, memoryText }: MemoryContent,
  linkedTasks: Task[],
): TaskSuggestions {
  const [openedAt] = useState(Date.now);
  const [dismissedTitles, setDismissedTitles] = useStoredValue(
    `${DISMISSED_SUGGESTIONS_SEGMENT}/${memory.id}`,
    dismissedTitlesSchema,
  );
  // The first render has no text, so the screen appears before any sentence is read.
  const text = useDeferredValue(memoryText.text, "");
  const candidates = useMemo(() => suggestTasks(memory, text, openedAt), [memory, text, openedAt]);

  const hiddenTitles = new Set(
    [...(dismissedTitles ?? []), ...linkedTasks.map(({ title }) => title)].map((title) =>
      title.toLowerCase(),
    ),
  );
  const suggestions = candidates.filter(({ title }) => !hiddenTitles.has(title.toLowerCase()));
  return {
    suggestions: dismissedTitles === undefined ? [] : suggestions.slice(0, MAX_SUGGESTION_COUNT),
    dismissSuggestion: ({ title }) => setDismissedTitles([...(dismissedTitles ?? []), title]),
  };
}
