import { useState } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { QueryContext } from '../../domain/context';
import { getSectionTitle, listSectionKeys } from '../../domain/widget/buildWidgetDay';
import { WIDGET_CONTENTS, type WidgetContent } from '../../domain/widget/snapshot';
import { space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { Button } from '../UI/Button';
import { Footnote } from '../UI/Footnote';
import { RadioRows } from '../UI/RadioRows';
import { Typography } from '../UI/Typography';

export interface WidgetContentPickerProps {
  context: Pick<QueryContext, 't' | 'settings'>;
  initialContent: WidgetContent;
  onSave(content: WidgetContent): Promise<void>;
  onCancel(): void;
}

/** Chooses what one widget shows. It is mounted outside the app's providers, so `context` is a prop. */
export function WidgetContentPicker({ context, initialContent, onSave, onCancel }: WidgetContentPickerProps) {
  const { t, settings } = context;
  const styles = useStyles();
  const [content, setContent] = useState(initialContent);
  const [hasFailed, setHasFailed] = useState(false);
  const sectionKeys = listSectionKeys(settings);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Typography role="heading" variant="display">
          {t('widget.configurationTitle')}
        </Typography>
        <RadioRows
          accessibilityLabel={t('widget.show')}
          options={WIDGET_CONTENTS.filter((option) => option === 'selection' || sectionKeys.includes(option))}
          value={content}
          getLabel={(option) =>
            option === 'selection' ? t('widget.selection') : getSectionTitle(context, option)
          }
          onChange={setContent}
        />
        <Footnote>{t('widget.selectionHint')}</Footnote>
        {hasFailed && (
          <Typography role="alert" variant="caption" tone="danger">
            {t('common.saveFailed')}
          </Typography>
        )}
        <Button
          label={t('common.save')}
          onPress={() => void onSave(content).catch(() => setHasFailed(true))}
        />
        <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { gap: space.md, padding: space.lg },
}));
