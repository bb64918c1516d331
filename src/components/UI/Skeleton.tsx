import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cornerRadius, space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';

export interface SkeletonProps {
  /** `page` stands in for a screen's cards, and `inline` for the text inside one card. */
  variant?: 'page' | 'inline';
}

export function Skeleton({ variant = 'page' }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles[variant]}>
      {variant === 'page' ? (
        <>
          <View style={[styles.block, styles.summary]} />
          <View style={[styles.block, styles.list]} />
        </>
      ) : (
        <>
          <View style={[styles.block, styles.line]} />
          <View style={[styles.block, styles.line, styles.shortLine]} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  inline: { gap: space.sm, paddingVertical: space.xs },
  block: { borderRadius: cornerRadius.card, backgroundColor: palette.muted },
  summary: { height: 96 },
  list: { height: 232 },
  line: { height: 14 },
  shortLine: { width: '60%' },
}));
