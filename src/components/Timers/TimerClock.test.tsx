import { render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { renderApp } from '../../../test/renderApp';
import { trackTextRenders } from '../../../test/trackTextRenders';
import { putRecord } from '../../domain/records/changes';
import { startTimerTracking } from '../../services/timers/startTimerTracking';
import { RuntimeProvider } from '../Startup/RuntimeProvider';
import { Typography } from '../UI/Typography';
import { TimerDigits, TimerRing } from './TimerClock';

const runningTimer = {
  label: 'Rice',
  durationSec: 600,
  remainingSec: 600,
  state: 'running',
  endsAt: '2027-01-12T15:10:00.000Z',
};
const pausedTimer = { ...runningTimer, label: 'Tea', remainingSec: 30, state: 'paused', endsAt: null };

test('re-renders the digits and the ring on a tick, but not their content or another timer', async () => {
  const { runtime, clock } = await createTestRuntime();
  const updatedIds = new Set();
  const profile = (id, element) => (
    <Profiler id={id} onRender={() => updatedIds.add(id)}>
      {element}
    </Profiler>
  );
  await render(
    <RuntimeProvider runtime={runtime} startWork={startTimerTracking}>
      {profile('digits', <TimerDigits timer={runningTimer} />)}
      {profile(
        'ring',
        <TimerRing timer={runningTimer} size={64} thickness={4}>
          {profile('ringContent', <Typography>Rice</Typography>)}
        </TimerRing>,
      )}
      {profile('pausedDigits', <TimerDigits timer={pausedTimer} />)}
    </RuntimeProvider>,
  );
  updatedIds.clear();
  clock.advanceBy(1000);
  await screen.findByText('9:59');
  await waitFor(() => expect([...updatedIds].sort()).toEqual(['digits', 'ring']));
});

test.each(['area/timers', 'record/timer/rice'])('re-renders no other text of %s on a tick', async (path) => {
  const records = [putRecord('timer', 'rice', runningTimer), putRecord('timer', 'tea', pausedTimer)];
  const { clock } = await renderApp({ records, path });
  await screen.findByRole('button', { name: 'Pause: Rice' });
  clock.advanceBy(1000);
  await screen.findByText('9:59');
  const listRerenderedTexts = trackTextRenders();
  clock.advanceBy(1000);
  await screen.findByText('9:58');
  expect(listRerenderedTexts()).toEqual(['9:58']);
});
