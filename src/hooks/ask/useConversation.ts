import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { millisecondsInHour } from "date-fns/constants";
import { sortBy } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { getUserMessage } from "../../../domain/errors";
import {
  getAnswerText,
  questionSchema,
  type AskRequest,
  type Question,
} from "../../../domain/question";
import { getDeviceTimeZone } from "../../services/getDeviceTimeZone";
import { QUESTIONS_QUERY_KEY } from "../../services/queryClient";
import { reportUnexpectedError } from "../../services/reportUnexpectedError";
import { useAppLockStore } from "../../stores/appLockStore";
import { useServices } from "../useServices";
import { useLibrary } from "../useSession";

/** A question that has no stored answer: pending, or failed with `errorMessage`. */
export type UnansweredQuestion = {
  id: string;
  text: string;
  request: AskRequest;
  errorMessage: string | null;
};

export type Exchange = Question | UnansweredQuestion;

type Conversation = {
  historyQuery: UseQueryResult<Question[]>;
  /** Oldest first. */
  exchanges: Exchange[];
  askQuestion: (text: string) => void;
  retryQuestion: (question: UnansweredQuestion) => void;
  clearHistory: () => Promise<void>;
};

// A question asked after a longer gap is not a follow-up.
const FOLLOW_UP_WINDOW_MS = millisecondsInHour;

export function useConversation(): Conversation {
  const { functionsClient, errorReporter } = useServices();
  const { questions } = useLibrary();
  const historyQuery = useQuery({
    queryKey: QUESTIONS_QUERY_KEY,
    queryFn: () => questions.listRecords(),
  });
  const [unansweredQuestions, setUnansweredQuestions] = useState<UnansweredQuestion[]>([]);
  const history = useMemo(
    () => sortBy(historyQuery.data ?? [], ["createdAt"]),
    [historyQuery.data],
  );

  function setUnanswered(request: AskRequest, errorMessage: string | null): void {
    const question = { id: request.questionId, text: request.text, request, errorMessage };
    setUnansweredQuestions((current) => [
      ...current.filter(({ id }) => id !== question.id),
      question,
    ]);
  }

  async function sendRequest(request: AskRequest): Promise<void> {
    setUnanswered(request, null);
    try {
      const question = questionSchema.parse(await functionsClient.callFunction("ask", request));
      await questions.storeServerRecord(question);
      if (useAppLockStore.getState().isLocked) return;
      AccessibilityInfo.announceForAccessibility(getAnswerText(question));
    } catch (error) {
      reportUnexpectedError(errorReporter, error);
      setUnanswered(
        request,
        getUserMessage(error, "That question couldn't be answered. Try again."),
      );
    }
  }

  // The stored question replaces the unanswered one, whether the response or a pull delivered it.
  const openQuestions = unansweredQuestions.filter(
    ({ id }) => !history.some((question) => question.id === id),
  );
  if (openQuestions.length < unansweredQuestions.length) setUnansweredQuestions(openQuestions);

  return {
    historyQuery,
    exchanges: [...history, ...openQuestions],
    askQuestion(text) {
      const previousQuestion = history.findLast(
        ({ createdAt }) => Date.now() - createdAt < FOLLOW_UP_WINDOW_MS,
      );
      void sendRequest({
        questionId: randomUUID(),
        text,
        previousQuestionId: previousQuestion?.id ?? null,
        timeZone: getDeviceTimeZone(),
      });
    },
    retryQuestion: ({ request }) => void sendRequest(request),
    async clearHistory() {
      setUnansweredQuestions([]);
      for (const { id } of history) await questions.deleteRecord(id);
    },
  };
}
