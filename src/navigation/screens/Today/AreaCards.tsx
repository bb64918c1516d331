import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AreaCard } from '../../../components/Areas/AreaCard';
import { Columns } from '../../../components/UI/Columns';
import { LoadFailure } from '../../../components/UI/QueryContent';
import { Stack } from '../../../components/UI/Stack';
import type { AreaKey } from '../../../domain/areas/areaKeys';
import { useSettings } from '../../../hooks/useEnvironment';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { areaViews } from '../../areaViews';

function isHalfWidth(area: AreaKey): boolean {
  return areaViews[area].cardWidth === 'half';
}

/** Keeps the user's order. Neighbouring half-width cards share a row, and a lone one fills its row. */
function arrangeRows(areas: readonly AreaKey[], canPair: boolean): AreaKey[][] {
  const rows: AreaKey[][] = [];
  for (const area of areas) {
    const lastRow = rows.at(-1);
    if (canPair && lastRow?.length === 1 && lastRow.every(isHalfWidth) && isHalfWidth(area))
      lastRow.push(area);
    else rows.push([area]);
  }
  return rows;
}

function IsolatedCard({ area }: { area: AreaKey }) {
  const { Card } = areaViews[area];
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <AreaCard area={area}>
          <LoadFailure variant="inline" onRetry={resetErrorBoundary} />
        </AreaCard>
      )}
    >
      <Card />
    </ErrorBoundary>
  );
}

interface AreaCardsProps {
  /** A wide window shows the first three quarters of the rows beside the agenda, and the last below it. */
  part: 'all' | 'first' | 'last';
  columnCount?: number;
}

/** With two columns, rows are dealt to them in turn, so the user's order still reads from the top. */
export const AreaCards = memo(function AreaCards({ part, columnCount = 1 }: AreaCardsProps) {
  const { enabledAreas } = useSettings();
  const allRows = arrangeRows(enabledAreas, !useIsNarrowScreen());
  const splitIndex = Math.ceil(allRows.length * 0.75);
  const rows = { all: allRows, first: allRows.slice(0, splitIndex), last: allRows.slice(splitIndex) }[part];
  return (
    <Columns>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Stack key={columnIndex}>
          {rows
            .filter((__, rowIndex) => rowIndex % columnCount === columnIndex)
            .map((areas) => (
              <Columns key={areas.join()}>
                {areas.map((area) => (
                  <IsolatedCard key={area} area={area} />
                ))}
              </Columns>
            ))}
        </Stack>
      ))}
    </Columns>
  );
});
