import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AreaKey } from '../../domain/areas/areaKeys';
import { areaQueries } from '../../domain/areas/areaQueries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { space } from '../../theme/measurements';
import { Card } from '../UI/Card';
import { IconTile } from '../UI/IconTile';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

export function AreaTile({ area }: { area: AreaKey }) {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const { data, isError } = useDataQuery(['areaSummary', area], (context) =>
    areaQueries[area].getSummary(context),
  );
  // A non-breaking space holds the line's height while it loads.
  const placeholder = isError ? t('common.loadFailedTitle') : '\u00a0';
  const summary = data === undefined ? placeholder : (data ?? t('common.nothingYet'));
  return (
    <Touchable onPress={() => openDestination({ type: 'area', area })} style={styles.fill}>
      <Card style={[styles.fill, styles.card]}>
        <IconTile area={area} size={36} />
        <Typography weight="semibold" style={styles.title}>
          {t(`areas.${area}`)}
        </Typography>
        <Typography variant="caption" tone="secondaryText" numberOfLines={2}>
          {summary}
        </Typography>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { gap: 0, padding: 14 },
  title: { marginTop: space.sm + 2 },
});
