import type { QueryContext } from '../../domain/context';
import { addDays, toDate } from '../../domain/dates/localDate';
import { buildWidgetDay, listSectionKeys } from '../../domain/widget/buildWidgetDay';
import type { WidgetDay, WidgetSnapshot } from '../../domain/widget/snapshot';
import { createLocalizer } from '../localization';
import { readLockSettings } from '../lock/lockSettings';
import type { Runtime } from '../runtime';
import { widgetAreasValue } from './widgetValues';

const SNAPSHOT_DAY_COUNT = 4;

/** `context` as it will be at the start of the day that is `dayOffset` days after today. */
function advanceContext({ services }: Runtime, context: QueryContext, dayOffset: number): QueryContext {
  if (dayOffset === 0) return context;
  const today = addDays(context.today, dayOffset);
  const localizer = createLocalizer(context.settings.language, services.getRegion(), today);
  return { ...context, ...localizer, today, now: toDate(today, '00:00') };
}

/** `dayCount` includes today. A surface that the app draws at the time of display needs only 1. */
export async function loadWidgetSnapshot(
  runtime: Runtime,
  dayCount = SNAPSHOT_DAY_COUNT,
): Promise<WidgetSnapshot> {
  const context = runtime.createContext();
  const { t, settings } = context;
  const widgetAreas = runtime.deviceValues.get(widgetAreasValue);
  const selection = listSectionKeys(settings).filter((key) => widgetAreas.includes(key));
  const snapshotId = context.createId();

  const days: WidgetDay[] = [];
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset += 1) {
    days.push(
      await buildWidgetDay({ ...advanceContext(runtime, context, dayOffset), snapshotId }, selection),
    );
  }
  return {
    language: settings.language,
    isLockEnabled: (await readLockSettings(runtime.services.lock)).lockEnabled,
    labels: {
      today: t('tabs.today'),
      capture: t('tabs.capture'),
      checkOff: t('widget.checkOff'),
      done: t('widget.done'),
      empty: t('today.allClear'),
      expired: t('widget.expired'),
    },
    selection,
    days,
  };
}
