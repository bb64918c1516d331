import { useNavigation } from '@react-navigation/native';

import { findLatestEntry } from '../../domain/areas/journal/queries';
import { getExcerpt } from '../../domain/areas/journal/schema';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { CardHeadline } from '../Areas/CardHeadline';
import { Button } from '../UI/Button';
import { QueryContent } from '../UI/QueryContent';
import { Inline } from '../UI/Stack';

export function JournalCard() {
  const { t, formatter, today } = useEnvironment();
  const navigation = useNavigation();
  const query = useDataQuery(['journal', 'card'], findLatestEntry);
  const openEditor = () => navigation.navigate('JournalEntryForm');
  return (
    <AreaCard area="journal">
      <QueryContent query={query} variant="inline">
        {(entry) => {
          if (!entry) return <NothingYet area="journal" onAdd={openEditor} />;
          const caption = t('journal.lastEntry', { day: formatter.formatOnDay(entry.date) });
          if (entry.date >= today)
            return <CardHeadline title={entry.title || getExcerpt(entry.body)} caption={caption} />;
          return (
            <>
              <CardHeadline title={t('journal.prompt')} caption={caption} />
              <Inline>
                <Button
                  label={t('journal.write')}
                  icon="pencil"
                  variant="muted"
                  size="small"
                  onPress={openEditor}
                />
              </Inline>
            </>
          );
        }}
      </QueryContent>
    </AreaCard>
  );
}
