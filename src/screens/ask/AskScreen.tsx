import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { SAVE_FAILURE_MESSAGE } from "../../../domain/errors";
import { questionTextSchema } from "../../../domain/question";
import { QuestionComposer } from "../../components/ask/QuestionComposer";
import { ActionButton } from "../../components/base/ActionButton";
import { ScreenHeader } from "../../components/base/ScreenHeader";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { CAPTURE_BUTTON_OVERHANG } from "../../components/MainTabBar";
import { useConversation, type Exchange } from "../../hooks/ask/useConversation";
import { useReadAloud } from "../../hooks/ask/useReadAloud";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useStatusCounts } from "../../hooks/useMemoryQueries";
import { useMemorySelection } from "../../hooks/useMemorySelection";
import { useNow } from "../../hooks/useNow";
import { useShowError } from "../../hooks/useShowError";
import { extractKeywords } from "../../services/search/extractKeywords";
import { requestConfirmation } from "../../stores/feedbackStore";
import { spacing } from "../../theme/tokens";
import type { TabScreenProps } from "../../types/navigation";
import { MemoryPaneLayout } from "../memory/MemoryPaneLayout";
import { AskEmptyState, AskNotice } from "./AskStates";
import { ExchangeItem } from "./ExchangeItem";

export function AskScreen({ navigation, route }: TabScreenProps<"Ask">): ReactNode {
  const { historyQuery, exchanges, askQuestion, retryQuestion, clearHistory } = useConversation();
  const { speakingId, toggleSpeech } = useReadAloud();
  const hasReadyMemory = Boolean(useStatusCounts().data?.ready);
  const isOnline = useIsOnline();
  const selection = useMemorySelection();
  const now = useNow();
  const showError = useShowError();
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const [draft, setDraft] = useState<{ text: string; errorMessage?: string }>({
    text: route.params?.question ?? "",
  });
  const [sentCount, setSentCount] = useState(0);

  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (route.params) setDraft({ text: route.params.question });
  }

  const lastExchange = exchanges.at(-1);
  // Scrolling to the end would hide the first lines of an answer that is taller than the list.
  useEffect(() => {
    if (lastExchange) listRef.current?.scrollToItem({ item: lastExchange, animated: false });
  }, [lastExchange]);

  function submitDraft(): void {
    const result = questionTextSchema.safeParse(draft.text);
    if (!result.success)
      return setDraft({ ...draft, errorMessage: result.error.issues[0]?.message });
    Keyboard.dismiss();
    if (!hasReadyMemory || !isOnline)
      return setDraft({ ...draft, errorMessage: "Not sent yet. Your question will wait here." });
    askQuestion(result.data);
    setDraft({ text: "" });
    setSentCount(sentCount + 1);
  }

  function searchQuestion(questionText: string): void {
    navigation.navigate("Search", { query: extractKeywords(questionText) });
  }

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Clear your questions?",
      message: "They will be removed from all your devices. Your memories will stay.",
      confirmLabel: "Clear all",
      isDestructive: true,
    });
    if (isConfirmed)
      await clearHistory().catch((error: unknown) => showError(error, SAVE_FAILURE_MESSAGE));
  }

  return (
    <ScreenLayout hasTabBar>
      <MemoryPaneLayout
        selection={selection}
        emptyMessage="Choose a source under an answer to check it here."
      >
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          <ScreenHeader title="Ask">
            {lastExchange && (
              <ActionButton variant="text" label="Clear" onPress={() => void confirmClear()} />
            )}
          </ScreenHeader>
          {lastExchange ? (
            <FlashList
              ref={listRef}
              data={exchanges}
              keyExtractor={(exchange) => exchange.id}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
              renderItem={({ item: exchange }) => (
                <ExchangeItem
                  exchange={exchange}
                  now={now}
                  isSpeaking={speakingId === exchange.id}
                  onToggleSpeech={toggleSpeech}
                  onRetry={retryQuestion}
                  onSearch={searchQuestion}
                  onOpenSource={selection.openMemory}
                />
              )}
            />
          ) : (
            <AskEmptyState historyQuery={historyQuery} />
          )}
          <View style={styles.footer}>
            <AskNotice
              hasHistory={lastExchange !== undefined}
              onSearch={() => searchQuestion(draft.text)}
            />
            <QuestionComposer
              // iOS applies a pending autocorrection on blur, which would restore the sent text.
              key={sentCount}
              {...draft}
              onChangeText={(text) => setDraft({ text })}
              onSubmit={submitDraft}
            />
          </View>
        </KeyboardAvoidingView>
      </MemoryPaneLayout>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: CAPTURE_BUTTON_OVERHANG + spacing.sm,
  },
});
