import type { ImageProps } from '@expo/ui/swift-ui';
import type { WidgetTimelineEntry } from 'expo-widgets';

import { addDays, toDate } from '../../../domain/dates/localDate';
import {
  arrangeWidget,
  selectSections,
  WIDGET_GRIDS,
  type WidgetGrid,
} from '../../../domain/widget/arrangeWidget';
import { CAPTURE_URL } from '../../../domain/widget/links';
import {
  WIDGET_CONTENTS,
  type WidgetContent,
  type WidgetDay,
  type WidgetSectionKey,
  type WidgetSnapshot,
} from '../../../domain/widget/snapshot';
import { palettes } from '../../../theme/palettes';

const SYMBOLS: Record<WidgetSectionKey, ImageProps['systemName']> = {
  needsYou: 'checklist',
  calendar: 'calendar',
  weather: 'cloud.sun',
  tasks: 'checkmark.circle',
  travel: 'airplane',
  routines: 'repeat',
  deliveries: 'shippingbox',
  timers: 'timer',
  people: 'person.2',
  money: 'creditcard',
  notes: 'doc.text',
  countdowns: 'hourglass',
  projects: 'square.stack.3d.up',
  garage: 'car',
  journal: 'book',
  library: 'books.vertical',
  content: 'megaphone',
  email: 'envelope',
};

/** JSON strings throughout, because props are stored in UserDefaults, which cannot hold null. */
export interface WidgetProps {
  /** A `WidgetEntry`. Absent in the system's placeholder. */
  entryJson?: string;
  /** The queued `CheckOff`s. A press appends to those of the entry on screen. */
  checkOffJsons?: string[];
}

function arrangeFamilies(snapshot: WidgetSnapshot, day: WidgetDay, content: WidgetContent) {
  const arrange = (grid: WidgetGrid) => arrangeWidget(snapshot, day, content, grid);
  return {
    sectionKeys: selectSections(snapshot, day, content).map(({ key }) => key),
    systemSmall: arrange(WIDGET_GRIDS.small),
    systemMedium: arrange(WIDGET_GRIDS.medium),
    systemLarge: arrange(WIDGET_GRIDS.large),
    systemExtraLarge: arrange(WIDGET_GRIDS.extraLarge),
  };
}

/** The layout cannot import anything, so this holds every value that it needs. */
export interface WidgetEntry extends Pick<WidgetSnapshot, 'labels' | 'isLockEnabled'> {
  day: WidgetDay;
  emptyText: string;
  contents: Record<WidgetContent, ReturnType<typeof arrangeFamilies>>;
  captureUrl: string;
  palettes: typeof palettes;
  symbols: typeof SYMBOLS;
}

function buildEntry(snapshot: WidgetSnapshot, day: WidgetDay, emptyText: string): WidgetEntry {
  return {
    labels: snapshot.labels,
    isLockEnabled: snapshot.isLockEnabled,
    day,
    emptyText,
    contents: Object.fromEntries(
      WIDGET_CONTENTS.map((content) => [content, arrangeFamilies(snapshot, day, content)]),
    ) as WidgetEntry['contents'],
    captureUrl: CAPTURE_URL,
    palettes,
    symbols: SYMBOLS,
  };
}

/** One entry from each midnight, and a last one that asks the user to open the app. */
export function buildTimeline(
  snapshot: WidgetSnapshot,
  checkOffJsons: string[],
): WidgetTimelineEntry<WidgetProps>[] {
  const entries = snapshot.days.map((day) => buildEntry(snapshot, day, snapshot.labels.empty));
  const lastDay = snapshot.days.at(-1);
  if (lastDay) {
    const expiredDay = { date: addDays(lastDay.date, 1), longDate: '', shortDate: '', sections: [] };
    entries.push(buildEntry(snapshot, expiredDay, snapshot.labels.expired));
  }
  return entries.map((entry) => ({
    date: toDate(entry.day.date, '00:00'),
    props: { entryJson: JSON.stringify(entry), checkOffJsons },
  }));
}
