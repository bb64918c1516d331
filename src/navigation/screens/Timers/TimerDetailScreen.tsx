import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { TimerAlertNotice } from '../../../components/Timers/TimerAlertNotice';
import { TimerDigits, TimerRing } from '../../../components/Timers/TimerClock';
import { useTimerControls } from '../../../components/Timers/useTimerControls';
import { Button } from '../../../components/UI/Button';
import { Columns } from '../../../components/UI/Columns';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Typography } from '../../../components/UI/Typography';
import { LiveTimerNotice } from '../../../components/Widget/LiveTimerNotice';
import { describeTimerState, formatTimerLength, getTimerName } from '../../../domain/areas/timers/countdown';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { space } from '../../../theme/measurements';
import type { DetailProps } from '../../routeDefinition';

export function TimerDetailScreen({ record: timer }: DetailProps<'timer'>) {
  const environment = useEnvironment();
  const { t } = environment;
  const navigation = useNavigation();
  const { primary, reset } = useTimerControls(timer);

  return (
    <Page
      title={t('timers.timer')}
      actions={<EditButton onPress={() => navigation.navigate('TimerForm', { id: timer.id })} />}
    >
      <PageScroll>
        <View style={styles.dial}>
          <Typography variant="title" isCentered>
            {getTimerName(environment, timer)}
          </Typography>
          <TimerRing timer={timer} size={264} thickness={12}>
            <Typography variant="label" tone="secondaryText" maxFontSizeMultiplier={1.4}>
              {formatTimerLength(environment, timer.durationSec)}
            </Typography>
            <TimerDigits timer={timer} variant="hero" />
            <Typography variant="label" tone="secondaryText" maxFontSizeMultiplier={1.4}>
              {describeTimerState(environment, timer)}
            </Typography>
          </TimerRing>
        </View>
        <Columns>
          <Button {...reset} icon={undefined} variant="muted" isDisabled={timer.state === 'idle'} />
          <Button {...primary} icon={undefined} />
        </Columns>
        <TimerAlertNotice />
        <LiveTimerNotice />
        <DeleteButton record={timer} message={t('timers.deleted')} />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  dial: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingBottom: space.md,
  },
});
