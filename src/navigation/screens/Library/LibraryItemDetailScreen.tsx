import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LibraryCover } from '../../../components/Library/LibraryCover';
import { useAdvanceLibraryItem } from '../../../components/Library/useAdvanceLibraryItem';
import { AdvanceButton } from '../../../components/Records/AdvanceButton';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { Button } from '../../../components/UI/Button';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Inline, Stack } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import { Typography } from '../../../components/UI/Typography';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { space } from '../../../theme/measurements';
import type { DetailProps } from '../../routeDefinition';

const STATUS_TONES = { queued: 'neutral', inProgress: 'info', finished: 'success' } as const;

export function LibraryItemDetailScreen({ record: item }: DetailProps<'libraryItem'>) {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const advanceAction = useAdvanceLibraryItem(item);
  const openForm = () => navigation.navigate('LibraryItemForm', { id: item.id });
  const statusLabel = item.finishedOn
    ? t('library.finishedOnDay', { day: formatter.formatOnDay(item.finishedOn) })
    : t(`library.statuses.${item.status}`);

  return (
    <Page title={t(`library.formats.${item.format}`)} actions={<EditButton onPress={openForm} />}>
      <PageScroll>
        <View style={[styles.heading, !isLargeText && styles.sideBySide]}>
          <LibraryCover format={item.format} width={84} />
          <Stack gap="xs" style={!isLargeText && styles.titles}>
            <Typography variant="title" selectable>
              {item.title}
            </Typography>
            {item.creator ? <Typography tone="secondaryText">{item.creator}</Typography> : null}
            <Inline style={styles.status}>
              <Tag tone={STATUS_TONES[item.status]} label={statusLabel} />
            </Inline>
          </Stack>
        </View>
        <NotesCard text={item.body} />
        {advanceAction && <AdvanceButton label={advanceAction.label} onPress={advanceAction.onPress} />}
        {item.body.trim() === '' && (
          <Button label={t('library.addNotes')} variant="outlined" onPress={openForm} />
        )}
        <DeleteButton record={item} message={t('library.deleted')} />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.lg, paddingBottom: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  status: { marginTop: space.xs },
});
