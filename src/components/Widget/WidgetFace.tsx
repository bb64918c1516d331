import { Text, View } from 'react-native';

import {
  arrangeWidget,
  WIDGET_GRIDS,
  type ArrangedRow,
  type WidgetSize,
} from '../../domain/widget/arrangeWidget';
import type { WidgetDay, WidgetSnapshot } from '../../domain/widget/snapshot';
import { areaIcons } from '../../theme/icons';
import { cornerRadius, fontFamilies, space } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { Icon } from '../UI/Icon';

export type PreviewSize = Exclude<WidgetSize, 'extraLarge'>;

// A widget has a fixed size, and its text does not follow the system's text size.
const LINE_PROPS = { numberOfLines: 1, allowFontScaling: false };

function FaceRow({ row, size }: { row: ArrangedRow; size: PreviewSize }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.row, size === 'large' && row.hasDivider && styles.divider]}>
      <View style={styles.marker}>
        {row.isDone && <Icon name="checkmark-circle" size={24} />}
        {row.checkOff && <View style={[styles.ring, row.isOverdue && styles.overdueRing]} />}
        {!row.isDone && !row.checkOff && (
          <Icon name={areaIcons[row.area]} size={17} color={palette.areas[row.area]} />
        )}
      </View>
      <Text
        {...LINE_PROPS}
        style={[styles.rowTitle, size === 'small' && styles.smallRowTitle, row.isDone && styles.done]}
      >
        {row.title}
      </Text>
      {size !== 'small' && (
        <Text {...LINE_PROPS} style={[styles.detail, row.isOverdue && styles.overdue]}>
          {row.detail}
        </Text>
      )}
    </View>
  );
}

/** The widget as the home screen shows it. It is a picture, with no controls. */
export function WidgetFace({
  snapshot,
  day,
  size,
}: {
  snapshot: WidgetSnapshot;
  day: WidgetDay;
  size: PreviewSize;
}) {
  const styles = useStyles();
  const palette = usePalette();
  const { title, openCount, columns } = arrangeWidget(snapshot, day, 'selection', WIDGET_GRIDS[size]);
  const [rows] = columns;
  const isSmall = size === 'small';
  return (
    <View style={[styles.face, styles[size]]}>
      <View style={size === 'medium' ? styles.sidePanel : styles.header}>
        <View style={styles.titles}>
          {!isSmall && (
            <Text {...LINE_PROPS} style={styles.detail}>
              {size === 'large' ? day.longDate : day.shortDate}
            </Text>
          )}
          <Text {...LINE_PROPS} style={[styles.title, isSmall && styles.smallTitle]}>
            {title}
            {openCount > 0 && <Text style={styles.count}> {openCount}</Text>}
          </Text>
        </View>
        <View style={[styles.capture, isSmall && styles.smallCapture]}>
          <Icon name="add" size={isSmall ? 17 : 22} color={palette.onPrimary} />
        </View>
      </View>
      <View style={[styles.rows, !rows && styles.empty]}>
        {rows?.map((row) => <FaceRow key={row.key} row={row} size={size} />) ?? (
          <>
            <Icon name="checkmark-circle-outline" size={28} color={palette.control} />
            <Text {...LINE_PROPS} style={styles.detail}>
              {snapshot.labels.empty}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  face: {
    maxWidth: '100%',
    padding: space.lg,
    gap: space.xs,
    borderRadius: cornerRadius.sheet,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158, flexDirection: 'row', gap: space.md },
  large: { width: 338, height: 354 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  sidePanel: { minWidth: 72, justifyContent: 'space-between' },
  titles: { flexShrink: 1 },
  title: {
    fontFamily: fontFamilies.bold,
    fontSize: 22,
    lineHeight: 26,
    letterSpacing: -0.8,
    color: palette.text,
  },
  smallTitle: { fontSize: 18, letterSpacing: -0.6 },
  count: { fontFamily: fontFamilies.semibold, fontSize: 13, letterSpacing: 1, color: palette.secondaryText },
  capture: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
    backgroundColor: palette.primary,
  },
  smallCapture: { width: 24, height: 24 },
  rows: { flex: 1 },
  empty: { gap: space.xs, alignItems: 'center', justifyContent: 'center' },
  row: { height: 31, flexDirection: 'row', alignItems: 'center', gap: 6 },
  divider: { borderTopWidth: 1, borderTopColor: palette.outline },
  marker: { width: 22, alignItems: 'center' },
  ring: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderRadius: cornerRadius.full,
    borderColor: palette.control,
  },
  overdueRing: { borderColor: palette.danger },
  rowTitle: {
    flex: 1,
    fontFamily: fontFamilies.regular,
    fontSize: 14,
    letterSpacing: -0.2,
    color: palette.text,
  },
  smallRowTitle: { fontSize: 13 },
  done: { color: palette.secondaryText },
  detail: { fontFamily: fontFamilies.regular, fontSize: 12, color: palette.secondaryText },
  overdue: { color: palette.danger },
}));
