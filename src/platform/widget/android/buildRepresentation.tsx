import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { arrangeWidget } from '../../../domain/widget/arrangeWidget';
import type { WidgetSnapshot } from '../../../domain/widget/snapshot';
import { palettes } from '../../../theme/palettes';
import { readWidgetContent } from './widgetContents';
import { getHeaderHeight, PADDING, ROW_HEIGHT, WidgetLayout } from './WidgetLayout';

const MIN_DETAIL_WIDTH = 230;
const MIN_TWO_COLUMN_WIDTH = 540;

/** The first day of `snapshot` for one widget, with as many rows as its current size holds. */
export async function buildRepresentation(
  snapshot: WidgetSnapshot,
  { widgetId, width, height }: WidgetInfo,
): Promise<WidgetRepresentation> {
  const [day] = snapshot.days;
  if (!day) throw new Error('snapshot.days must not be empty');
  const isNarrow = width < MIN_DETAIL_WIDTH;
  const arrangement = arrangeWidget(snapshot, day, await readWidgetContent(widgetId), {
    columnCount: width < MIN_TWO_COLUMN_WIDTH ? 1 : 2,
    rowsPerColumn: Math.max(1, Math.floor((height - getHeaderHeight() - 2 * PADDING) / ROW_HEIGHT)),
  });
  const props = {
    arrangement,
    isNarrow,
    labels: snapshot.labels,
    date: isNarrow ? day.shortDate : day.longDate,
  };
  return {
    light: <WidgetLayout {...props} palette={palettes.light} />,
    dark: <WidgetLayout {...props} palette={palettes.dark} />,
  };
}
