import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { BoardRow } from '../domain/tv/loadBoard';
import { createStyleHook } from '../theme/theme';
import { tvCornerRadius, tvSpace } from '../theme/tv';
import { BoardRowView } from './BoardRowView';
import { Focusable } from './Focusable';
import { TvText } from './TvText';
import { useCheckOffRows } from './useCheckOffRows';

interface BoardCardProps {
  header: ReactNode;
  rows: BoardRow[];
  emptyMessage: string;
  isNarrow?: boolean;
}

/** Every row takes the focus, even one without an action, because focus is how a remote scrolls. */
export function BoardCard({ header, rows, emptyMessage, isNarrow }: BoardCardProps) {
  const styles = useStyles();
  const { shownRows, toggleRow, unpinRow } = useCheckOffRows(rows);
  return (
    <View style={styles.card}>
      {header}
      {shownRows.length > 0 ? (
        <ScrollView>
          {shownRows.map((row, index) => (
            <BoardRowView
              key={row.key}
              row={row}
              isStacked={isNarrow}
              onPress={() => toggleRow(row, index)}
              onBlur={unpinRow}
            />
          ))}
        </ScrollView>
      ) : (
        // Focusable, so that the remote can cross an empty card to the next one.
        <Focusable style={styles.empty}>
          <TvText variant={isNarrow ? 'caption' : 'body'} tone="secondaryText" isCentered>
            {emptyMessage}
          </TvText>
        </Focusable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flex: 1,
    padding: tvSpace.sm,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: tvCornerRadius.card,
    backgroundColor: palette.card,
  },
  empty: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: tvSpace.md,
    borderRadius: tvCornerRadius.row,
  },
}));
