import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWidgetSnapshot } from '../../hooks/useWidgetSnapshot';
import { cornerRadius, space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { QueryContent } from '../UI/QueryContent';
import { SegmentedControl } from '../UI/SegmentedControl';
import { Stack } from '../UI/Stack';
import { WidgetFace, type PreviewSize } from './WidgetFace';

const PREVIEW_SIZES: PreviewSize[] = ['small', 'medium', 'large'];

/** The widget with the user's current data and selection, in a size that the user picks. */
export function WidgetPreview({ initialSize = 'medium' }: { initialSize?: PreviewSize }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState(initialSize);
  const query = useWidgetSnapshot();
  return (
    <Stack>
      <SegmentedControl
        accessibilityLabel={t('widget.size')}
        options={PREVIEW_SIZES}
        value={size}
        getLabel={(option) => t(`widget.sizes.${option}`)}
        onChange={setSize}
      />
      <View role="group" aria-label={t('widget.preview')} style={styles.stage}>
        <QueryContent query={query} variant="inline">
          {(snapshot) => (
            <View style={styles.centered}>
              {snapshot.days[0] && <WidgetFace snapshot={snapshot} day={snapshot.days[0]} size={size} />}
            </View>
          )}
        </QueryContent>
      </View>
    </Stack>
  );
}

const useStyles = createStyleHook((palette) => ({
  stage: {
    minHeight: 158 + 2 * space.xl,
    justifyContent: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
    borderRadius: cornerRadius.sheet,
    backgroundColor: palette.outline,
  },
  centered: { alignItems: 'center' },
}));
