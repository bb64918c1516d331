import {
  AccessoryWidgetBackground,
  Button,
  Divider,
  HStack,
  Image,
  Link,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  buttonStyle,
  containerBackground,
  contentShape,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetArrangement } from '../../../domain/widget/arrangeWidget';
import type { CheckOff, WidgetContent, WidgetRow, WidgetSection } from '../../../domain/widget/snapshot';
import type { WidgetEntry, WidgetProps } from './timeline';

interface QueueEnvironment extends WidgetEnvironment<{ content: WidgetContent }> {
  /** The queued `CheckOff`s of every day. plugins/withWidgetQueue.ts adds them. */
  checkOffJsons?: string[];
}

/**
 * Babel compiles this function to a string that runs in the widget extension. It can use only its
 * arguments and the exports of @expo/ui, so its parts are nested, and it avoids syntax that needs a
 * Babel helper, such as spread.
 */
export function WidgetLayout(props: WidgetProps, environment: QueueEnvironment) {
  'widget';
  const transparentBackground = containerBackground('#00000000', 'widget');
  if (!props.entryJson)
    return <Text modifiers={[font({ weight: 'bold' }), transparentBackground]}>Mirador</Text>;

  const entry: WidgetEntry = JSON.parse(props.entryJson);
  const { day, labels } = entry;
  const family = environment.widgetFamily;
  const palette = entry.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const content = entry.contents[environment.configuration.content];
  const sections = day.sections.filter((section) => content.sectionKeys.includes(section.key));
  const checkOffJsons = props.checkOffJsons || [];
  const queuedCheckOffs: CheckOff[] = checkOffJsons
    .concat(environment.checkOffJsons || [])
    .map((json) => JSON.parse(json));

  // Compared by occurrence: a check-off that was made on an earlier snapshot has another ID.
  const findQueued = (row: WidgetRow) =>
    queuedCheckOffs.find(
      ({ completion }) => JSON.stringify(completion) === JSON.stringify(row.checkOff?.completion),
    );
  const isQueued = (row: WidgetRow) => !!findQueued(row);
  const isCheckedEarlier = (row: WidgetRow) => (findQueued(row)?.shownOn || day.date) < day.date;
  const isDone = (row: WidgetRow) => row.isDone || isQueued(row);
  const countQueued = (section?: WidgetSection) => (section ? section.rows.filter(isQueued).length : 0);
  const countOpen = (section: WidgetSection) => section.openCount - countQueued(section);
  const describeCount = (section: WidgetSection) => section.title + ': ' + countOpen(section);
  const queueCheckOff = (checkOff: CheckOff): WidgetProps => ({
    checkOffJsons: checkOffJsons.concat(JSON.stringify(checkOff)),
  });
  const styleText = (size: number, color: string, weight?: 'semibold' | 'bold') => [
    font({ size, weight: weight || 'regular' }),
    foregroundStyle(color),
    kerning(weight === 'bold' ? size * -0.035 : -0.1),
    lineLimit(1),
  ];

  function renderLockScreen() {
    const section = sections.find((other) => countOpen(other) > 0) || sections[0];
    const modifiers = [transparentBackground, widgetURL(section ? section.url : content.systemSmall.url)];
    const openRows = section && !entry.isLockEnabled ? section.rows.filter((row) => !isDone(row)) : [];
    const rowLines = openRows.map((row) => (row.detail ? row.title + ' · ' + row.detail : row.title));
    const countLines = sections.filter((other) => countOpen(other) > 0).map(describeCount);

    if (family === 'accessoryInline')
      return <Text modifiers={modifiers}>{rowLines[0] || countLines[0] || entry.emptyText}</Text>;
    if (family === 'accessoryCircular') {
      return (
        <ZStack modifiers={modifiers.concat(accessibilityLabel(countLines[0] || entry.emptyText))}>
          <AccessoryWidgetBackground />
          <VStack spacing={0}>
            <Image systemName={section ? entry.symbols[section.key] : 'arrow.clockwise'} size={13} />
            {section && <Text modifiers={[font({ size: 24, weight: 'bold' })]}>{countOpen(section)}</Text>}
          </VStack>
        </ZStack>
      );
    }
    const lines =
      countLines.length > 0
        ? countLines.slice(0, 1).concat(entry.isLockEnabled ? countLines.slice(1) : rowLines)
        : [labels.today, entry.emptyText];
    return (
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })].concat(modifiers)}
      >
        {lines.slice(0, 3).map((line, index) => (
          <Text
            key={index}
            modifiers={[font({ size: 14, weight: index === 0 ? 'bold' : 'regular' }), lineLimit(1)]}
          >
            {line}
          </Text>
        ))}
      </VStack>
    );
  }

  function renderMarker(row: WidgetRow) {
    const { checkOff } = row;
    // The height is flexible, so that nine rows fit the smallest iPad.
    const bounds = frame({ minWidth: 28, maxWidth: 28, maxHeight: 31, alignment: 'leading' });
    if (isDone(row)) {
      return (
        <Image
          systemName="checkmark.circle.fill"
          size={20}
          color={palette.text}
          modifiers={[bounds, accessibilityLabel(labels.done)]}
        />
      );
    }
    if (!checkOff) {
      const centered = frame({ width: 23 });
      return (
        <Image
          systemName={entry.symbols[row.area]}
          size={14}
          color={palette.areas[row.area]}
          modifiers={[centered, bounds, accessibilityHidden()]}
        />
      );
    }
    return (
      <Button
        target={JSON.stringify(checkOff)}
        onPress={() => queueCheckOff(checkOff)}
        modifiers={[buttonStyle('plain'), accessibilityLabel(labels.checkOff + ': ' + row.title)]}
      >
        <Image
          systemName="circle"
          size={20}
          color={row.isOverdue ? palette.danger : palette.control}
          modifiers={[bounds, contentShape(shapes.rectangle())]}
        />
      </Button>
    );
  }

  function renderDetail(row: WidgetRow) {
    const color = row.isOverdue && !isDone(row) ? palette.danger : palette.secondaryText;
    const modifiers = styleText(12, color).concat(monospacedDigit(), layoutPriority(1));
    if (row.endsAt) {
      // Timer text takes all the width that it is offered.
      const timerModifiers = modifiers.concat(
        multilineTextAlignment('trailing'),
        frame({ width: 52, alignment: 'trailing' }),
      );
      return (
        <Text
          timerInterval={{ lower: environment.date, upper: new Date(row.endsAt) }}
          modifiers={timerModifiers}
        />
      );
    }
    return family !== 'systemSmall' && <Text modifiers={modifiers}>{row.detail}</Text>;
  }

  function renderRow(row: WidgetRow) {
    const color = isDone(row) ? palette.secondaryText : palette.text;
    return (
      <HStack key={row.key} spacing={0} modifiers={[frame({ maxHeight: 31 })]}>
        {renderMarker(row)}
        <Link destination={row.url}>
          <HStack spacing={4}>
            <Text modifiers={styleText(family === 'systemSmall' ? 13 : 14, color)}>{row.title}</Text>
            <Spacer minLength={0} />
            {renderDetail(row)}
          </HStack>
        </Link>
      </HStack>
    );
  }

  function renderColumns(arrangement: WidgetArrangement) {
    const columns = arrangement.columns
      .map((rows) => rows.filter((row) => !isCheckedEarlier(row)))
      .filter((rows) => rows.length > 0);
    const hasDividers = family === 'systemLarge' || family === 'systemExtraLarge';
    const fill = (alignment: 'center' | 'topLeading') =>
      frame({ maxWidth: Infinity, maxHeight: Infinity, alignment });
    if (columns.length === 0) {
      const modifiers = [
        font({ size: 13 }),
        foregroundStyle(palette.secondaryText),
        multilineTextAlignment('center'),
      ];
      return (
        <VStack spacing={4} modifiers={[fill('center')]}>
          <Image
            systemName={day.sections.length > 0 ? 'checkmark.circle' : 'arrow.clockwise'}
            size={24}
            color={palette.control}
            modifiers={[accessibilityHidden()]}
          />
          <Text modifiers={modifiers}>{entry.emptyText}</Text>
        </VStack>
      );
    }
    return (
      <HStack alignment="top" spacing={24}>
        {columns.map((rows, index) => (
          <VStack key={index} alignment="leading" spacing={0} modifiers={[fill('topLeading')]}>
            {rows.map((row, rowIndex) => [
              hasDividers && row.hasDivider && rowIndex > 0 && <Divider key="divider" />,
              renderRow(row),
            ])}
          </VStack>
        ))}
      </HStack>
    );
  }

  function renderHeading({ title, openCount }: WidgetArrangement, size: number, date: string) {
    const count = openCount > 0 ? openCount - countQueued(sections[0]) : 0;
    return (
      <VStack alignment="leading" spacing={0}>
        {date !== '' && <Text modifiers={styleText(12, palette.secondaryText)}>{date}</Text>}
        <HStack alignment="firstTextBaseline" spacing={5}>
          <Text modifiers={styleText(size, palette.text, 'bold').concat(minimumScaleFactor(0.5))}>
            {title}
          </Text>
          {count > 0 && <Text modifiers={styleText(13, palette.secondaryText, 'semibold')}>{count}</Text>}
        </HStack>
      </VStack>
    );
  }

  function renderCaptureButton(size: number) {
    return (
      <Link destination={entry.captureUrl} modifiers={[accessibilityLabel(labels.capture)]}>
        <Image systemName="plus.circle.fill" size={size} color={palette.primary} />
      </Link>
    );
  }

  if (family === 'accessoryCircular' || family === 'accessoryRectangular' || family === 'accessoryInline')
    return renderLockScreen();

  const arrangement = content[family];
  const rootModifiers = [containerBackground(palette.card, 'widget'), widgetURL(arrangement.url)];
  if (family === 'systemMedium') {
    const panelWidth = arrangement.title === labels.today ? 80 : 104;
    return (
      <HStack alignment="top" spacing={12} modifiers={rootModifiers}>
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[frame({ width: panelWidth, alignment: 'leading' })]}
        >
          {renderHeading(arrangement, 22, day.shortDate)}
          <Spacer />
          {renderCaptureButton(34)}
        </VStack>
        {renderColumns(arrangement)}
      </HStack>
    );
  }
  const isSmall = family === 'systemSmall';
  return (
    <VStack alignment="leading" spacing={4} modifiers={rootModifiers}>
      <HStack spacing={4}>
        {isSmall ? renderHeading(arrangement, 18, '') : renderHeading(arrangement, 22, day.longDate)}
        <Spacer minLength={0} />
        {renderCaptureButton(isSmall ? 24 : 34)}
      </HStack>
      {renderColumns(arrangement)}
    </VStack>
  );
}
