import { useNavigation } from '@react-navigation/native';

import { findLatestNote } from '../../domain/areas/notes/queries';
import { describeRecord } from '../../domain/records/collections';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { QueryContent } from '../UI/QueryContent';
import { Typography } from '../UI/Typography';

export function NotesAreaCard() {
  const environment = useEnvironment();
  const navigation = useNavigation();
  const query = useDataQuery(['notes', 'latest'], findLatestNote);
  return (
    <AreaCard area="notes">
      <QueryContent query={query} variant="inline">
        {(note) =>
          note ? (
            <>
              <Typography weight="medium" numberOfLines={3}>
                {note.title}
              </Typography>
              <Typography variant="caption" tone="secondaryText">
                {describeRecord(note, environment)?.subtitle}
              </Typography>
            </>
          ) : (
            <NothingYet area="notes" onAdd={() => navigation.navigate('NoteForm')} />
          )
        }
      </QueryContent>
    </AreaCard>
  );
}
