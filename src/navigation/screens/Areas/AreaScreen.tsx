import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { AREA_KEYS } from '../../../domain/areas/areaKeys';
import { toReference, type RecordReference } from '../../../domain/records/collections';
import { useIsWide } from '../../../hooks/useLayout';
import { DetailPaneContext, ListPaneContext, type ListPane } from '../../../hooks/useSplitView';
import { createStyleHook } from '../../../theme/theme';
import { areaViews } from '../../areaViews';
import type { RouteProps } from '../../routeDefinition';
import { MissingPage } from './MissingPage';
import { RecordPane } from './RecordScreen';

/**
 * An area's list, with the selected record beside it in a wide window. When the window narrows, the
 * list is hidden and neither pane remounts, so the selection and any draft survive.
 */
export function AreaScreen({ route }: RouteProps<'Area'>) {
  const { area, section } = route.params;
  const styles = useStyles();
  const isWide = useIsWide();
  const [selection, setSelection] = useState<RecordReference | null>(null);
  const listPane = useMemo<ListPane | null>(
    () =>
      isWide
        ? { selectedId: selection?.id, select: (reference) => setSelection(toReference(reference)) }
        : null,
    [isWide, selection],
  );

  // A link can carry any text as `area`.
  if (!AREA_KEYS.includes(area)) return <MissingPage />;
  const { Screen } = areaViews[area];
  return (
    <View style={styles.panes}>
      <View
        testID="list-pane"
        style={[styles.pane, selection && (isWide ? styles.narrowPane : styles.hiddenPane)]}
      >
        <ListPaneContext value={listPane}>
          <Screen section={section} />
        </ListPaneContext>
      </View>
      {selection && (
        <View testID="detail-pane" style={styles.pane}>
          <DetailPaneContext value={() => setSelection(null)}>
            <RecordPane key={selection.id} {...selection} />
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  narrowPane: { maxWidth: 420, borderRightWidth: 1, borderRightColor: palette.outline },
  hiddenPane: { display: 'none' },
}));
