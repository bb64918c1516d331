import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { JOURNAL_BODY_STYLE } from '../../../components/Journal/JournalInputs';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Stack } from '../../../components/UI/Stack';
import { Typography } from '../../../components/UI/Typography';
import { countWords } from '../../../domain/areas/journal/queries';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { space } from '../../../theme/measurements';
import { capitalizeText, joinDetails } from '../../../utils/text';
import type { DetailProps } from '../../routeDefinition';

export function JournalEntryDetailScreen({ record: entry }: DetailProps<'journalEntry'>) {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  return (
    <Page
      title={formatter.formatDate(entry.date, 'longWithYear')}
      actions={<EditButton onPress={() => navigation.navigate('JournalEntryForm', { id: entry.id })} />}
    >
      <PageScroll>
        <Stack gap="sm" style={styles.entry}>
          <Typography variant="caption" tone="secondaryText">
            {joinDetails(
              capitalizeText(formatter.formatDate(entry.date, 'weekday')),
              t('journal.wordCount', { count: countWords(entry.body) }),
            )}
          </Typography>
          {entry.title ? (
            <Typography variant="title" selectable>
              {entry.title}
            </Typography>
          ) : null}
          <Typography selectable style={JOURNAL_BODY_STYLE}>
            {entry.body}
          </Typography>
        </Stack>
        <DeleteButton record={entry} message={t('journal.deleted')} />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, paddingBottom: space.md },
});
