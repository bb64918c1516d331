import type { Note } from '../../domain/areas/notes/queries';
import type { NoteKind } from '../../domain/areas/notes/schema';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import type { IconName } from '../../theme/icons';
import { joinDetails, truncateText } from '../../utils/text';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';

const PREVIEW_LENGTH = 70;

export const noteIcons: Record<NoteKind, IconName> = {
  note: 'document-text-outline',
  idea: 'bulb-outline',
  quote: 'chatbox-ellipses-outline',
};

export const NoteRow = memoByValue(function NoteRow({ note }: { note: Note }) {
  const { t } = useEnvironment();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const preview = truncateText(note.body, PREVIEW_LENGTH);
  return (
    <SwipeActions onDelete={() => deleteRecord(note, { message: t(`notes.deleted.${note.kind}`) })}>
      <Row
        area="notes"
        icon={noteIcons[note.kind]}
        title={note.title}
        subtitle={joinDetails(note.tags.map((tag) => `#${tag}`).join(' '), preview)}
        onPress={() => openRecord(note)}
      />
    </SwipeActions>
  );
});
