import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FieldError } from '../../../components/Form/FieldFrame';
import { JournalInputs } from '../../../components/Journal/JournalInputs';
import { useJournalAutosave } from '../../../components/Journal/useJournalAutosave';
import { Button } from '../../../components/UI/Button';
import { Page } from '../../../components/UI/Page';
import { Inline } from '../../../components/UI/Stack';
import { Typography } from '../../../components/UI/Typography';
import { isEntryBlank } from '../../../domain/areas/journal/commands';
import { countWords } from '../../../domain/areas/journal/queries';
import type { JournalFields } from '../../../domain/areas/journal/schema';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { useLeaveScreen } from '../../../hooks/useSplitView';
import { getJournalDraft } from '../../../services/journal/journalDrafts';
import { space } from '../../../theme/measurements';
import { createStyleHook } from '../../../theme/theme';
import { readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

function EntryEditor({
  entryId,
  initialFields,
}: {
  entryId: string | undefined;
  initialFields: JournalFields;
}) {
  const { t } = useEnvironment();
  const styles = useStyles();
  const navigation = useNavigation();
  const leaveScreen = useLeaveScreen();
  const insets = useSafeAreaInsets();
  const id = useRecordId(entryId);
  const { hasDraft, errorMessage, storeDraft, commitDraft } = useJournalAutosave(id);
  const [editedFields, setEditedFields] = useState<JournalFields | null>(null);
  const fields = editedFields ?? initialFields;
  // Text from a link is written only once the user has edited it or pressed Done.
  const isUnconfirmed = entryId === undefined && editedFields === null;

  function updateFields({ date, title, body }: JournalFields) {
    setEditedFields({ date, title, body });
    storeDraft({ date, title, body });
  }

  async function saveAndClose() {
    if (isUnconfirmed) updateFields(fields);
    if ((await commitDraft()) && navigation.isFocused()) leaveScreen();
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.frame}>
      <Page
        title={t(entryId ? 'journal.edit' : 'journal.new')}
        actions={<Button label={t('common.done')} size="small" onPress={saveAndClose} />}
      >
        <View style={[styles.content, { paddingBottom: insets.bottom }]}>
          <JournalInputs fields={fields} autoFocus={!entryId} onChange={updateFields} />
          {errorMessage ? (
            <View style={styles.error}>
              <View style={styles.message}>
                <FieldError message={errorMessage} />
              </View>
              <Button label={t('common.retry')} variant="muted" size="small" onPress={commitDraft} />
            </View>
          ) : (
            <Inline style={styles.status}>
              <Typography variant="caption" tone="secondaryText" isTabular>
                {t('journal.wordCount', { count: countWords(fields.body) })}
              </Typography>
              {!isUnconfirmed && !isEntryBlank(fields) && (
                <Typography variant="caption" tone="secondaryText">
                  {t(hasDraft ? 'journal.saving' : 'journal.saved')}
                </Typography>
              )}
            </Inline>
          )}
        </View>
      </Page>
    </KeyboardAvoidingView>
  );
}

function EntryLoader({ params }: { params: RouteParams['JournalEntryForm'] }) {
  const runtime = useRuntime();
  const { today } = useEnvironment();
  const id = params?.id;
  const [draft] = useState(() => (id === undefined ? undefined : getJournalDraft(runtime, id)));
  const [newFields] = useState(() => ({
    date: readDateParameter(params?.date) ?? today,
    title: params?.title ?? '',
    body: params?.body ?? '',
  }));

  if (draft) return <EntryEditor entryId={id} initialFields={draft} />;
  return (
    <EditedRecord collection="journalEntry" id={id}>
      {(entry) => <EntryEditor entryId={id} initialFields={entry ?? newFields} />}
    </EditedRecord>
  );
}

export function JournalEditor({ route }: RouteProps<'JournalEntryForm'>) {
  // A link can change the parameters of an open editor. The key keeps one entry's text out of another.
  return <EntryLoader key={route.params?.id} params={route.params} />;
}

const useStyles = createStyleHook((palette) => ({
  frame: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1, gap: space.xs, paddingHorizontal: space.lg },
  status: { justifyContent: 'space-between', paddingVertical: space.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  message: { flex: 1 },
}));
