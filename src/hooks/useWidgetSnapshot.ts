import type { WidgetSnapshot } from '../domain/widget/snapshot';
import { loadWidgetSnapshot } from '../services/widget/loadWidgetSnapshot';
import { widgetAreasValue } from '../services/widget/widgetValues';
import { useDataQuery, type Loadable } from './useDataQuery';
import { useDeviceValue } from './useDeviceValue';
import { useRuntime } from './useRuntime';

/** Today's part of the snapshot that widgets receive. */
export function useWidgetSnapshot(): Loadable<WidgetSnapshot> {
  const runtime = useRuntime();
  const [widgetAreas] = useDeviceValue(widgetAreasValue);
  return useDataQuery(['widget', widgetAreas], (context) =>
    // The query's own context records what is read, so that the preview reloads when that changes.
    loadWidgetSnapshot(
      { ...runtime, createContext: () => ({ ...context, createId: runtime.services.createId }) },
      1,
    ),
  );
}
