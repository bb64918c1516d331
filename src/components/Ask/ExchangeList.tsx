import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '../../hooks/useEnvironment';
import type { Exchange } from '../../services/ask/conversation';
import { space } from '../../theme/measurements';
import { ListCell } from '../UI/ListCell';
import { ExchangeView } from './ExchangeView';

export interface ExchangeListProps {
  exchanges: readonly Exchange[];
  pendingId: string | null;
  onRetry(exchange: Exchange): void;
}

export function ExchangeList({ exchanges, pendingId, onRetry }: ExchangeListProps) {
  const today = useToday();
  const listRef = useRef<FlashListRef<Exchange>>(null);

  // Scrolls to the last question, not the end, so that a long answer is read from its start.
  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: exchanges.length - 1, animated: true });
  }, [exchanges]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      initialScrollIndex={exchanges.length - 1}
      renderItem={({ item, index }) => (
        <ExchangeView
          exchange={item}
          hasDateHeading={item.date !== (exchanges[index - 1]?.date ?? today)}
          isPending={item.id === pendingId}
          onRetry={() => onRetry(item)}
        />
      )}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg } });
