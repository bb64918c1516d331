import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaKey } from '../../domain/areas/areaKeys';
import { areaQueries } from '../../domain/areas/areaQueries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { space } from '../../theme/measurements';
import { Card } from '../UI/Card';
import { IconTile } from '../UI/IconTile';
import { QueryContent } from '../UI/QueryContent';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

export interface AreaTileProps {
  area: AreaKey;
  /** A tile that has its row to itself puts the icon beside the text. */
  isFullWidth: boolean;
}

export function AreaTile({ area, isFullWidth }: AreaTileProps) {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const query = useDataQuery(['areaSummary', area], (context) => areaQueries[area].getSummary(context));
  return (
    <Touchable onPress={() => openDestination({ type: 'area', area })} style={styles.fill}>
      <Card style={[styles.fill, styles.card, isFullWidth && styles.row]}>
        <IconTile area={area} size={36} />
        <View style={styles.text}>
          <Typography weight="semibold">{t(`areas.${area}`)}</Typography>
          <QueryContent query={query} variant="caption">
            {(summary) => (
              <Typography variant="caption" tone="secondaryText" numberOfLines={2}>
                {summary ?? t('common.nothingYet')}
              </Typography>
            )}
          </QueryContent>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { gap: space.sm + 2, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
