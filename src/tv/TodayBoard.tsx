import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/UI/Icon';
import type { AreaKey } from '../domain/areas/areaKeys';
import type { Board } from '../domain/tv/loadBoard';
import { agendaIcons, areaIcons, type IconName } from '../theme/icons';
import { usePalette } from '../theme/theme';
import { tvSpace } from '../theme/tv';
import { BoardCard } from './BoardCard';
import { TvText } from './TvText';
import { WeatherTile } from './WeatherTile';

type CardKey = Exclude<keyof Board, 'week'>;

const CARD_SYMBOLS: Record<CardKey, { area: AreaKey; icon: IconName }> = {
  today: { area: 'tasks', icon: areaIcons.tasks },
  routines: { area: 'routines', icon: areaIcons.routines },
  birthdays: { area: 'people', icon: agendaIcons.birthday },
  deliveries: { area: 'deliveries', icon: areaIcons.deliveries },
  countdowns: { area: 'countdowns', icon: areaIcons.countdowns },
};

function TodayCard({ board, cardKey, summary }: { board: Board; cardKey: CardKey; summary?: string }) {
  const { t } = useTranslation();
  const { area, icon } = CARD_SYMBOLS[cardKey];
  const color = usePalette().areas[area];
  const header = (
    <View style={styles.header}>
      <Icon name={icon} size={32} color={color} />
      <TvText role="heading" variant="heading" style={styles.title}>
        {t(`tv.cards.${cardKey}.title`)}
      </TvText>
      {board[cardKey].length > 0 && (
        <TvText variant="caption" tone="secondaryText">
          {summary}
        </TvText>
      )}
    </View>
  );
  return <BoardCard header={header} rows={board[cardKey]} emptyMessage={t(`tv.cards.${cardKey}.empty`)} />;
}

export function TodayBoard({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { today, routines, deliveries } = board;
  const routineProgress = { count: routines.filter(({ isDone }) => isDone).length, total: routines.length };
  return (
    <>
      <View style={[styles.cards, styles.upperCards]}>
        <View style={styles.cell}>
          <TodayCard board={board} cardKey="today" summary={String(today.length)} />
        </View>
        <View style={styles.cell}>
          <TodayCard board={board} cardKey="routines" summary={t('routines.doneToday', routineProgress)} />
        </View>
        <View style={styles.cell}>
          <WeatherTile />
        </View>
      </View>
      <View style={[styles.cards, styles.lowerCards]}>
        <TodayCard board={board} cardKey="birthdays" />
        <TodayCard
          board={board}
          cardKey="deliveries"
          summary={t('deliveries.expectedCount', { count: deliveries.length })}
        />
        <TodayCard board={board} cardKey="countdowns" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: tvSpace.lg },
  upperCards: { flex: 1 },
  lowerCards: { height: 336 },
  cell: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: tvSpace.sm,
    paddingHorizontal: tvSpace.md,
    paddingVertical: tvSpace.sm,
  },
  title: { flex: 1 },
});
