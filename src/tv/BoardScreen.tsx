import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadBoard } from '../domain/tv/loadBoard';
import { useDataQuery } from '../hooks/useDataQuery';
import { BoardHeader, type BoardHorizon } from './BoardHeader';
import { StatusScreen } from './StatusScreen';
import { TodayBoard } from './TodayBoard';
import { TvScreen } from './TvScreen';
import { WeekBoard } from './WeekBoard';

export function BoardScreen() {
  const { t } = useTranslation();
  const [horizon, setHorizon] = useState<BoardHorizon>('today');
  const { data: board, isError, refetch } = useDataQuery(['tvBoard'], loadBoard);

  if (isError) {
    return (
      <StatusScreen
        icon="alert-circle-outline"
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!board) return <StatusScreen title={t('common.loading')} />;
  return (
    <TvScreen>
      <BoardHeader horizon={horizon} onChangeHorizon={setHorizon} />
      {horizon === 'today' ? <TodayBoard board={board} /> : <WeekBoard days={board.week} />}
    </TvScreen>
  );
}
