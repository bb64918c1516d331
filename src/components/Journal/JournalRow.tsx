import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { JournalEntry } from '../../domain/areas/journal/commands';
import { getExcerpt } from '../../domain/areas/journal/schema';
import { splitLocalDate } from '../../domain/dates/localDate';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { space } from '../../theme/measurements';
import { memoByValue } from '../UI/memoByValue';
import { SwipeActions } from '../UI/SwipeActions';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

const DATE_WIDTH = 32;

export function EntryPreview({ entry: { title, body } }: { entry: JournalEntry }) {
  const excerpt = getExcerpt(body);
  return (
    <>
      {title ? (
        <Typography weight="semibold" numberOfLines={2}>
          {title}
        </Typography>
      ) : null}
      {excerpt ? (
        <Typography
          variant="label"
          weight="regular"
          tone={title ? 'secondaryText' : 'text'}
          numberOfLines={title ? 2 : 3}
        >
          {excerpt}
        </Typography>
      ) : null}
    </>
  );
}

export const JournalRow = memoByValue(function JournalRow({ entry }: { entry: JournalEntry }) {
  const { t, formatter } = useEnvironment();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const { fontScale } = useWindowDimensions();
  return (
    <SwipeActions onDelete={() => deleteRecord(entry, { message: t('journal.deleted') })}>
      <Touchable onPress={() => openRecord(entry)} style={styles.row}>
        <View style={[styles.date, { minWidth: DATE_WIDTH * fontScale }]}>
          <Typography variant="micro" weight="medium" tone="secondaryText" style={styles.weekday}>
            {formatter.formatDate(entry.date, 'weekdayAbbreviation')}
          </Typography>
          <Typography variant="title" isTabular>
            {splitLocalDate(entry.date).day}
          </Typography>
        </View>
        <View style={styles.text}>
          <EntryPreview entry={entry} />
        </View>
      </Touchable>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  date: { alignItems: 'center' },
  weekday: { textTransform: 'uppercase' },
  text: { flex: 1, gap: 2 },
});
