import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CaptureTarget } from '../../domain/capture/captureEntry';
import { space } from '../../theme/measurements';
import { Chip } from '../UI/Chip';

export interface TargetPickerProps {
  targets: readonly CaptureTarget[];
  value: CaptureTarget | null;
  onChange(target: CaptureTarget): void;
}

/** The kinds on one line, since the keyboard leaves little height. It scrolls to keep the selection in view. */
export function TargetPicker({ targets, value, onChange }: TargetPickerProps) {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const isSelectionNearEnd = value !== null && targets.indexOf(value) > targets.length / 2;

  useEffect(() => {
    if (isSelectionNearEnd) scrollView.current?.scrollToEnd();
    else scrollView.current?.scrollTo({ x: 0 });
  }, [isSelectionNearEnd, value]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.viewport}
    >
      <View role="radiogroup" aria-label={t('capture.kindLabel')} style={styles.chips}>
        {targets.map((target) => (
          <Chip
            key={target}
            label={t(`capture.targets.${target}`)}
            isSelected={target === value}
            onPress={() => onChange(target)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { marginHorizontal: -space.lg },
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: space.lg },
});
