import type { CheckOff, WidgetSnapshot } from '../src/domain/widget/snapshot';
import type { WidgetService } from '../src/services/widget/widgetService';
import { simulateFailure, type DevEnvironment } from './environment';

export interface FakeWidgets extends WidgetService {
  /** What the widgets show. Null before the first publish. */
  snapshot: WidgetSnapshot | null;
  /** Push a row's `checkOff` to press it. */
  queuedCheckOffs: CheckOff[];
}

export function createFakeWidgets(environment: DevEnvironment): FakeWidgets {
  const widgets: FakeWidgets = {
    snapshot: null,
    queuedCheckOffs: [],
    listCheckOffs: async () => [...widgets.queuedCheckOffs],
    async publish(snapshot, receivedCheckOffs) {
      await simulateFailure(environment, 'widgets');
      widgets.snapshot = snapshot;
      widgets.queuedCheckOffs = widgets.queuedCheckOffs.filter(
        (checkOff) => !receivedCheckOffs.includes(checkOff),
      );
    },
  };
  return widgets;
}
