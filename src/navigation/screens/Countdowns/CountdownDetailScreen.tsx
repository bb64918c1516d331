import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { DayCount } from '../../../components/Countdowns/DayCount';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { Card } from '../../../components/UI/Card';
import { IconTile } from '../../../components/UI/IconTile';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Typography } from '../../../components/UI/Typography';
import { countDaysLeft } from '../../../domain/areas/countdowns/queries';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { space } from '../../../theme/measurements';
import { capitalizeText } from '../../../utils/text';
import type { DetailProps } from '../../routeDefinition';

const DAYS_PER_WEEK = 7;

/** "5 weeks and 4 days". */
function WeekCountRow({ dayCount }: { dayCount: number }) {
  const { t, formatter } = useEnvironment();
  const parts = [t('countdowns.weekCount', { count: Math.floor(dayCount / DAYS_PER_WEEK) })];
  if (dayCount % DAYS_PER_WEEK > 0) parts.push(t('countdowns.dayCount', { count: dayCount % DAYS_PER_WEEK }));
  return <Row area="countdowns" title={formatter.formatList(parts)} />;
}

export function CountdownDetailScreen({ record: countdown }: DetailProps<'countdown'>) {
  const { t, formatter, today } = useEnvironment();
  const navigation = useNavigation();
  const { id, title, targetDate, targetTime } = countdown;
  const dayCount = Math.abs(countDaysLeft(countdown, today));
  return (
    <Page
      title={t('countdowns.countdown')}
      actions={<EditButton onPress={() => navigation.navigate('CountdownForm', { id })} />}
    >
      <PageScroll>
        <Card style={styles.summary}>
          <IconTile area="countdowns" size={48} />
          <DayCount countdown={countdown} size="hero" alignment="center" />
          <Typography variant="title" isCentered selectable>
            {title}
          </Typography>
        </Card>
        <RowGroup>
          <Row
            area="countdowns"
            icon="calendar-outline"
            title={formatter.formatDate(targetDate, 'longWithYear')}
            subtitle={capitalizeText(formatter.formatDate(targetDate, 'weekday'))}
            detail={targetTime ? formatter.formatTime(targetTime) : undefined}
          />
          {dayCount >= DAYS_PER_WEEK && <WeekCountRow dayCount={dayCount} />}
        </RowGroup>
        <DeleteButton record={countdown} message={t('countdowns.deleted')} />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxl },
});
