import { useNavigation } from '@react-navigation/native';

import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { Card } from '../../../components/UI/Card';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Inline, Stack } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import { Typography } from '../../../components/UI/Typography';
import { toLocalDate } from '../../../domain/dates/localDate';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { DetailProps } from '../../routeDefinition';

// A captured thought can be a paragraph, which reads badly at the size of a title.
const LONG_TITLE_LENGTH = 140;

export function NoteDetailScreen({ record: note }: DetailProps<'note'>) {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const editDate = toLocalDate(new Date(note.updatedAt));
  return (
    <Page
      title={t(`notes.kinds.${note.kind}`)}
      actions={<EditButton onPress={() => navigation.navigate('NoteForm', { id: note.id })} />}
    >
      <PageScroll>
        <Card variant={note.kind === 'quote' ? 'muted' : 'outlined'}>
          <Stack>
            <Typography variant={note.title.length > LONG_TITLE_LENGTH ? 'body' : 'title'} selectable>
              {note.title}
            </Typography>
            {note.body.trim() !== '' && <Typography selectable>{note.body}</Typography>}
            <Typography variant="caption" tone="secondaryText">
              {t('notes.edited', { day: formatter.formatOnDay(editDate) })}
            </Typography>
          </Stack>
        </Card>
        {note.tags.length > 0 && (
          <Inline>
            {note.tags.map((tag) => (
              <Tag key={tag} label={`#${tag}`} />
            ))}
          </Inline>
        )}
        <DeleteButton record={note} message={t(`notes.deleted.${note.kind}`)} />
      </PageScroll>
    </Page>
  );
}
