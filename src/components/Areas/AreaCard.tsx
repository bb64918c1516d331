import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { AreaKey } from '../../domain/areas/areaKeys';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { areaIcons } from '../../theme/icons';
import { MIN_TOUCH_SIZE, space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Card } from '../UI/Card';
import { Icon } from '../UI/Icon';
import { InlineNotice } from '../UI/InlineNotice';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

// On a half-width card, a longer title such as "Temporizadores" needs the chevron's room.
const MAX_TITLE_LENGTH_WITH_CHEVRON = 12;

export interface AreaCardProps {
  area: AreaKey;
  /** Quiet text in the header, such as "5 events". */
  detail?: string;
  children: ReactNode;
}

/** The frame of an area's card on Today. A tap anywhere outside a control opens the area. */
export function AreaCard({ area, detail, children }: AreaCardProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const openDestination = useOpenDestination();
  const openArea = () => openDestination({ type: 'area', area });
  const title = t(`areas.${area}`);
  const hasChevron = useIsNarrowScreen() || title.length <= MAX_TITLE_LENGTH_WITH_CHEVRON;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={openArea} style={styles.fill}>
      <Card testID={`card-${area}`} style={[styles.fill, styles.card]}>
        <Touchable aria-label={title} accessibilityHint={detail} onPress={openArea} style={styles.header}>
          <Icon name={areaIcons[area]} size={17} color={palette.areas[area]} />
          <Typography
            variant="label"
            weight="semibold"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            style={styles.title}
          >
            {title}
          </Typography>
          {detail ? (
            <Typography variant="caption" tone="secondaryText">
              {detail}
            </Typography>
          ) : null}
          {hasChevron && <Icon name="chevron-forward" size={15} color={palette.control} />}
        </Touchable>
        <View style={styles.content}>{children}</View>
      </Card>
    </Pressable>
  );
}

/** A card's content while its area has no records to show. `message` defaults to "Nothing yet". */
export function NothingYet({ area, message, onAdd }: { area: AreaKey; message?: string; onAdd(): void }) {
  const { t } = useTranslation();
  const accessibilityLabel = t('common.addTo', { area: t(`areas.${area}`) });
  return (
    <InlineNotice
      message={message ?? t('common.nothingYet')}
      action={{ label: t('common.add'), accessibilityLabel, onPress: onAdd }}
    />
  );
}

/** Lets `Row`s, which bring their own gutter, span a card's full width. */
export function CardRows({ children }: { children: ReactNode }) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { paddingTop: 2, paddingBottom: space.md, gap: 0 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.xs, marginTop: -space.xs },
  rows: { marginHorizontal: -space.lg, marginBottom: -space.sm },
});
