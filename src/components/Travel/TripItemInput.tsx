import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { saveTripItem } from '../../domain/areas/travel/commands';
import type { TripList } from '../../domain/areas/travel/schema';
import { MAX_TITLE_LENGTH } from '../../domain/records/fieldSchemas';
import { useCommit } from '../../hooks/useCommit';
import { space } from '../../theme/measurements';
import { TextBox } from '../Form/TextBox';
import { IconButton } from '../UI/IconButton';

/** Adds items one after another without closing the keyboard. */
export function TripItemInput({ tripId, list }: { tripId: string; list: TripList }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const [text, setText] = useState('');
  const isBlank = text.trim() === '';
  const label = t(`travel.addItem.${list}`);

  async function addItem() {
    if (isBlank) return;
    // Cleared before the write, so that the next item can be typed at once and none is added twice.
    setText('');
    const isSaved = await commit((context) =>
      saveTripItem(context, context.createId(), { tripId, list, text }),
    );
    if (!isSaved) setText((nextText) => nextText || text);
  }

  return (
    <View style={styles.row}>
      <View style={styles.input}>
        <TextBox
          accessibilityLabel={label}
          placeholder={label}
          value={text}
          maxLength={MAX_TITLE_LENGTH}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={addItem}
        />
      </View>
      <IconButton
        icon="add"
        variant={isBlank ? 'outlined' : 'primary'}
        accessibilityLabel={t('common.add')}
        isDisabled={isBlank}
        onPress={addItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: { flex: 1 },
});
