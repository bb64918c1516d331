import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { DailySummary } from '../../../components/Ask/DailySummary';
import { ExchangeList } from '../../../components/Ask/ExchangeList';
import { QuestionComposer } from '../../../components/Ask/QuestionComposer';
import { SuggestionChips } from '../../../components/Ask/SuggestionChips';
import { UnsupportedNotice } from '../../../components/Ask/UnsupportedNotice';
import { Footnote } from '../../../components/UI/Footnote';
import { IconButton } from '../../../components/UI/IconButton';
import { Notice } from '../../../components/UI/Notice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { useConfirm } from '../../../hooks/useConfirm';
import { useConversation } from '../../../hooks/useConversation';
import { useToday } from '../../../hooks/useEnvironment';
import { useServices } from '../../../hooks/useRuntime';

// Below this height, the open summary would leave no room for an answer.
const MIN_HEIGHT_FOR_SUMMARY_AND_CHAT = 760;

export function AskScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const confirm = useConfirm();
  const { assistant } = useServices();
  const { exchanges, pendingId, submitQuestion, cancelQuestion, clearConversation } = useConversation();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [expansionChoice, setExpansionChoice] = useState<boolean | null>(null);
  const hasExchanges = exchanges.length > 0;
  const isShortWindow = height / fontScale < MIN_HEIGHT_FOR_SUMMARY_AND_CHAT;
  const isCompact = hasExchanges && isShortWindow;
  const isSummaryExpanded = !isKeyboardVisible && (expansionChoice ?? !isCompact);
  // Pinned above a chat. Before the first question it scrolls with the page, at its full height.
  const overview = (
    <>
      <DailySummary
        isPinned={hasExchanges}
        isExpanded={isSummaryExpanded}
        onToggle={() => setExpansionChoice(!isSummaryExpanded)}
      />
      {!assistant.isAvailable() && !isKeyboardVisible && <UnsupportedNotice isCompact={isCompact} />}
    </>
  );

  async function confirmClear() {
    const isConfirmed = await confirm({
      title: t('ask.clear.title'),
      message: t('ask.clear.message'),
      confirmLabel: t('common.clear'),
    });
    if (isConfirmed) clearConversation();
  }

  return (
    <Page
      title={t('tabs.ask')}
      eyebrow={t('ask.eyebrow')}
      actions={
        hasExchanges && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('ask.clear.label')}
            onPress={() => void confirmClear()}
          />
        )
      }
      toolbar={hasExchanges && overview}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {hasExchanges ? (
          <ExchangeList
            exchanges={exchanges}
            pendingId={pendingId}
            onRetry={({ question, id }) => submitQuestion(question, id)}
          />
        ) : (
          <PageScroll>
            {overview}
            {isShortWindow || isKeyboardVisible ? (
              <Footnote>{t('ask.emptyMessage')}</Footnote>
            ) : (
              <Notice icon="chatbubble-outline" title={t('ask.emptyTitle')} message={t('ask.emptyMessage')} />
            )}
          </PageScroll>
        )}
        <SuggestionChips
          askedQuestions={exchanges.filter(({ date }) => date === today).map(({ question }) => question)}
          onSelect={submitQuestion}
        />
        <QuestionComposer
          isPending={pendingId !== null}
          onSubmit={submitQuestion}
          onCancel={cancelQuestion}
        />
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
