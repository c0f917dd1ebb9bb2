import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatLocation } from "../../../domain/format";
import { formatShortDate } from "../../../domain/formatDate";
import { MEMORY_KIND_LABELS } from "../../../domain/memorySummary";
import { getAnswerText, type AnswerSource, type Question } from "../../../domain/question";
import { AnswerCard, NoSourcesCard, PendingAnswerCard } from "../../components/ask/AnswerCard";
import { QuestionBubble } from "../../components/ask/QuestionBubble";
import { SourceChip } from "../../components/ask/SourceChip";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import type { Exchange, UnansweredQuestion } from "../../hooks/ask/useConversation";
import { useMakeTask } from "../../hooks/tasks/useMakeTask";
import { useCopyText } from "../../hooks/useCopyText";
import { useMemorySummary } from "../../hooks/useMemoryQueries";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { spacing } from "../../theme/tokens";
import type { MemoryTarget } from "../../types/navigation";

type ExchangeItemProps = {
  exchange: Exchange;
  now: number;
  isSpeaking: boolean;
  onToggleSpeech: (id: string, text: string) => void;
  onRetry: (question: UnansweredQuestion) => void;
  onSearch: (questionText: string) => void;
  onOpenSource: (target: MemoryTarget) => void;
};

export function ExchangeItem(props: ExchangeItemProps): ReactNode {
  const { exchange, onRetry, onSearch } = props;

  function renderResponse(): ReactNode {
    if ("request" in exchange) {
      if (exchange.errorMessage === null) return <PendingAnswerCard />;
      return (
        <NoticeBanner
          variant="error"
          message={exchange.errorMessage}
          action={{ label: "Retry", onPress: () => onRetry(exchange) }}
        />
      );
    }
    if (exchange.status !== "answered")
      return <NoSourcesCard onSearch={() => onSearch(exchange.text)} />;
    return <Answer {...props} question={exchange} />;
  }

  return (
    <View testID="exchange" style={styles.exchange}>
      <QuestionBubble text={exchange.text} />
      {renderResponse()}
    </View>
  );
}

function Answer({
  question,
  now,
  isSpeaking,
  onToggleSpeech,
  onOpenSource,
}: ExchangeItemProps & { question: Question }): ReactNode {
  const copyText = useCopyText();
  const makeTask = useMakeTask();
  const leadingSource = question.sources.find(({ isDeleted }) => !isDeleted);
  const { data: leadingMemory } = useMemorySummary(leadingSource?.memoryId ?? null);
  const text = getAnswerText(question);
  const actions = {
    isSpeaking,
    onCopy: (): void => copyText(text),
    onToggleSpeech: (): void => onToggleSpeech(question.id, text),
    onMakeTask: (): void => makeTask(text, leadingMemory ?? null),
  };
  return (
    <AnswerCard
      answer={question.answer ?? ""}
      emphasisRanges={question.emphasisRanges}
      actions={leadingSource ? actions : null}
    >
      {question.sources.map((source, index) => (
        <Source
          key={index}
          source={source}
          citationNumber={index + 1}
          now={now}
          onOpenSource={onOpenSource}
        />
      ))}
    </AnswerCard>
  );
}

type SourceProps = Pick<ExchangeItemProps, "now" | "onOpenSource"> & {
  source: AnswerSource;
  citationNumber: number;
};

function Source({ source, citationNumber, now, onOpenSource }: SourceProps): ReactNode {
  const { memoryId, start, quote } = source;
  const { data: summary } = useMemorySummary(memoryId);
  const { hasCompletedFirstPull } = useSyncStatus();
  const isDeleted = source.isDeleted || (summary === null && hasCompletedFirstPull);
  if (isDeleted || !summary) {
    return (
      <SourceChip
        citationNumber={citationNumber}
        title={isDeleted ? "This source was deleted" : "Fetching the source"}
      />
    );
  }
  return (
    <SourceChip
      citationNumber={citationNumber}
      title={summary.displayTitle}
      details={compact([
        MEMORY_KIND_LABELS[summary.kind],
        summary.kind !== "photo" && formatLocation(source),
        formatShortDate(summary.createdAt, now),
      ])}
      onPress={() => onOpenSource({ memoryId, passage: { start, quote } })}
    />
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
