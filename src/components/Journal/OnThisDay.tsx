import { StyleSheet } from 'react-native';

import { listAnniversaries } from '../../domain/areas/journal/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { usePalette } from '../../theme/theme';
import { Card } from '../UI/Card';
import { Icon } from '../UI/Icon';
import { Section } from '../UI/Section';
import { Inline } from '../UI/Stack';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { EntryPreview } from './JournalRow';

/** Entries from today's date in earlier years. */
export function OnThisDay() {
  const { t, formatter, today } = useEnvironment();
  const color = usePalette().areas.journal;
  const openRecord = useOpenRecord();
  const { data: anniversaries = [] } = useDataQuery(['journal', 'anniversaries'], listAnniversaries);
  if (anniversaries.length === 0) return null;
  return (
    <Section title={t('journal.onThisDay')} detail={formatter.formatDate(today, 'long')}>
      {anniversaries.map(({ entry, yearCount }) => (
        <Touchable key={entry.id} onPress={() => openRecord(entry)}>
          <Card variant="muted" style={styles.card}>
            <Inline gap="xs">
              <Icon name="time-outline" size={15} color={color} />
              <Typography variant="caption" weight="medium" tone="secondaryText">
                {t('journal.yearsAgo', { count: yearCount })}
              </Typography>
            </Inline>
            <EntryPreview entry={entry} />
          </Card>
        </Touchable>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3 },
});
