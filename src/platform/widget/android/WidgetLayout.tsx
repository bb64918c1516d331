import Ionicons from '@expo/vector-icons/Ionicons';
import { PixelRatio } from 'react-native';
import { FlexWidget, TextWidget, type ClickActionProps, type HexColor } from 'react-native-android-widget';

import type { ArrangedRow, WidgetArrangement } from '../../../domain/widget/arrangeWidget';
import { CAPTURE_URL } from '../../../domain/widget/links';
import type { WidgetLabels } from '../../../domain/widget/snapshot';
import { areaIcons, type IconName } from '../../../theme/icons';
import { fontFamilies } from '../../../theme/measurements';
import type { Palette } from '../../../theme/palettes';
import { joinDetails } from '../../../utils/text';

export const CHECK_OFF_ACTION = 'CHECK_OFF';
export const ROW_HEIGHT = 36;
export const PADDING = 12;
const HEADER_HEIGHT = 44;

// The largest scale at which a line still fits in a row.
const MAX_FONT_SCALE = 1.5;

/** The widget is a bitmap with fixed row heights, so the system's unlimited text scaling would clip it. */
function getFontScale(): number {
  return Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
}

export function getHeaderHeight(): number {
  return Math.ceil(HEADER_HEIGHT * Math.max(1, getFontScale()));
}

// The library calls these components as plain functions, so they cannot use hooks or fragments.
export interface WidgetLayoutProps {
  arrangement: WidgetArrangement;
  date: string;
  labels: WidgetLabels;
  palette: Palette;
  /** Too narrow for the rows' details. */
  isNarrow: boolean;
}

function buildLinkProps(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

function Glyph({ name, size, color }: { name: IconName; size: number; color: string }) {
  const icon = String.fromCodePoint(Number(Ionicons.glyphMap[name]));
  // Not an IconWidget, which always grows with the system's text size.
  const style = { fontFamily: 'Ionicons', fontSize: size, color: color as HexColor };
  return <TextWidget text={icon} allowFontScaling={false} style={style} />;
}

function Line({
  text,
  size,
  color,
  isBold,
}: {
  text: string;
  size: number;
  color: string;
  isBold?: boolean;
}) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: size * getFontScale(),
        color: color as HexColor,
        fontFamily: isBold ? fontFamilies.bold : fontFamilies.regular,
        fontWeight: isBold ? '700' : '400',
        letterSpacing: isBold ? size * -0.035 : -0.1,
      }}
    />
  );
}

function Marker({ row, labels, palette }: WidgetLayoutProps & { row: ArrangedRow }) {
  const style = { width: 36, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' } as const;
  if (row.checkOff) {
    return (
      <FlexWidget
        style={style}
        clickAction={CHECK_OFF_ACTION}
        clickActionData={{ checkOffJson: JSON.stringify(row.checkOff) }}
        accessibilityLabel={`${labels.checkOff}: ${row.title}`}
      >
        <Glyph name="ellipse-outline" size={24} color={row.isOverdue ? palette.danger : palette.control} />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget style={style}>
      {row.isDone ? (
        <Glyph name="checkmark-circle" size={24} color={palette.text} />
      ) : (
        <Glyph name={areaIcons[row.area]} size={17} color={palette.areas[row.area]} />
      )}
    </FlexWidget>
  );
}

function Row(props: WidgetLayoutProps & { row: ArrangedRow }) {
  const { row, labels, palette, isNarrow } = props;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: ROW_HEIGHT,
        flexDirection: 'row',
        borderTopWidth: row.hasDivider ? 1 : 0,
        borderTopColor: palette.outline as HexColor,
      }}
    >
      <Marker {...props} />
      <FlexWidget
        style={{
          flex: 1,
          width: 0,
          height: ROW_HEIGHT,
          flexDirection: 'row',
          alignItems: 'center',
          paddingRight: 4,
        }}
        {...buildLinkProps(row.url, joinDetails(row.title, row.detail, row.isDone && labels.done))}
      >
        <FlexWidget style={{ flex: 1, width: 0, marginRight: 4 }}>
          <Line text={row.title} size={14} color={row.isDone ? palette.secondaryText : palette.text} />
        </FlexWidget>
        {!isNarrow && (
          <Line text={row.detail} size={12} color={row.isOverdue ? palette.danger : palette.secondaryText} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

function Header({ arrangement: { title, url, openCount }, date, labels, palette }: WidgetLayoutProps) {
  return (
    <FlexWidget
      style={{ width: 'match_parent', height: getHeaderHeight(), flexDirection: 'row', alignItems: 'center' }}
    >
      <FlexWidget
        style={{ flex: 1, width: 0, marginLeft: 6 }}
        {...buildLinkProps(url, joinDetails(title, date))}
      >
        <Line text={date} size={12} color={palette.secondaryText} />
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 5 }}>
          <Line text={title} size={20} color={palette.text} isBold />
          {openCount > 0 && <Line text={String(openCount)} size={13} color={palette.secondaryText} isBold />}
        </FlexWidget>
      </FlexWidget>
      <FlexWidget {...buildLinkProps(CAPTURE_URL, labels.capture)}>
        <Glyph name="add-circle" size={40} color={palette.primary} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function WidgetLayout(props: WidgetLayoutProps) {
  const { arrangement, labels, palette } = props;
  const { columns } = arrangement;
  const bodyStyle = { flex: 1, height: 0, width: 'match_parent' } as const;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 24,
        backgroundColor: palette.card as HexColor,
      }}
    >
      <Header {...props} />
      {columns.length === 0 ? (
        <FlexWidget
          style={{ ...bodyStyle, alignItems: 'center', justifyContent: 'center' }}
          {...buildLinkProps(arrangement.url, labels.empty)}
        >
          <Glyph name="checkmark-circle-outline" size={28} color={palette.control} />
          <Line text={labels.empty} size={13} color={palette.secondaryText} />
        </FlexWidget>
      ) : (
        <FlexWidget style={{ ...bodyStyle, flexDirection: 'row', flexGap: 16 }}>
          {columns.map((rows, index) => (
            <FlexWidget key={index} style={{ flex: 1, width: 0 }}>
              {rows.map((row) => (
                <Row key={row.key} {...props} row={row} />
              ))}
            </FlexWidget>
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
