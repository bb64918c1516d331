import { splitIntoChunks, sumBy } from '../../utils/collections';
import { TODAY_URL } from './links';
import type { WidgetContent, WidgetDay, WidgetRow, WidgetSection, WidgetSnapshot } from './snapshot';

export type WidgetSize = 'small' | 'medium' | 'large' | 'extraLarge';

export interface WidgetGrid {
  columnCount: number;
  rowsPerColumn: number;
}

export const WIDGET_GRIDS: Record<WidgetSize, WidgetGrid> = {
  small: { columnCount: 1, rowsPerColumn: 3 },
  medium: { columnCount: 1, rowsPerColumn: 4 },
  large: { columnCount: 1, rowsPerColumn: 9 },
  extraLarge: { columnCount: 2, rowsPerColumn: 9 },
};

export interface ArrangedRow extends WidgetRow {
  /** True for the first row of a section, unless it is at the top of its column. */
  hasDivider: boolean;
}

/** What one widget draws. iOS, Android and the preview in Settings all draw this. */
export interface WidgetArrangement {
  title: string;
  url: string;
  /** The number beside the title: the open rows of the first section. 0 is not drawn. */
  openCount: number;
  /** Empty when there is nothing to show. */
  columns: ArrangedRow[][];
}

export function selectSections(
  snapshot: WidgetSnapshot,
  day: WidgetDay,
  content: WidgetContent,
): WidgetSection[] {
  const keys = content === 'selection' ? snapshot.selection : [content];
  return day.sections.filter(({ key }) => keys.includes(key));
}

/** The rows of each section, without those that an earlier section lists. */
function listDistinctGroups(sections: readonly WidgetSection[]): WidgetRow[][] {
  const listedKeys = new Set<string>();
  const groups = sections.map(({ rows }) => {
    const distinctRows = rows.filter(({ key }) => !listedKeys.has(key));
    rows.forEach(({ key }) => listedKeys.add(key));
    return distinctRows;
  });
  return groups.filter((rows) => rows.length > 0);
}

/** The first group gets up to half of `capacity`. The remainder goes to the groups in turn, one row at a time. */
function limitGroups(groups: readonly WidgetRow[][], capacity: number): WidgetRow[][] {
  const reservedCount = Math.max(2, Math.floor(capacity / 2));
  const rankedRows = groups
    .flatMap((rows, groupIndex) =>
      rows.map((row, rowIndex) => ({
        row,
        rank: groupIndex === 0 && rowIndex < reservedCount ? -1 : rowIndex,
      })),
    )
    .sort((left, right) => left.rank - right.rank);
  const keptRows = new Set(rankedRows.slice(0, capacity).map(({ row }) => row));
  return groups.map((rows) => rows.filter((row) => keptRows.has(row)));
}

export function arrangeWidget(
  snapshot: WidgetSnapshot,
  day: WidgetDay,
  content: WidgetContent,
  { columnCount, rowsPerColumn }: WidgetGrid,
): WidgetArrangement {
  const sections = selectSections(snapshot, day, content);
  const groups = limitGroups(listDistinctGroups(sections), columnCount * rowsPerColumn);
  const columnLength = Math.max(1, Math.ceil(sumBy(groups, ({ length }) => length) / columnCount));
  const rows = groups.flatMap((group) => group.map((row, index) => ({ ...row, hasDivider: index === 0 })));
  const columns = splitIntoChunks(rows, columnLength).map((column) =>
    column.map((row, index) => (index === 0 ? { ...row, hasDivider: false } : row)),
  );

  const [section] = sections;
  if (section && content !== 'selection') {
    return { title: section.title, url: section.url, openCount: section.openCount, columns };
  }
  const openCount = section?.key === 'needsYou' ? section.openCount : 0;
  return { title: snapshot.labels.today, url: TODAY_URL, openCount, columns };
}
