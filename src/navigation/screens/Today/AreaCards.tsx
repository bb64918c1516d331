import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AreaCard } from '../../../components/Areas/AreaCard';
import { Columns } from '../../../components/UI/Columns';
import { LoadFailure } from '../../../components/UI/QueryContent';
import { Stack } from '../../../components/UI/Stack';
import type { AreaKey } from '../../../domain/areas/areaKeys';
import { useSettings } from '../../../hooks/useEnvironment';
import { areaViews } from '../../areaViews';

function isHalfWidth(area: AreaKey): boolean {
  return areaViews[area].cardWidth === 'half';
}

/** Keeps the user's order. Neighbouring half-width cards share a row, and a lone one fills its row. */
function arrangeRows(areas: readonly AreaKey[]): AreaKey[][] {
  const rows: AreaKey[][] = [];
  for (const area of areas) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && lastRow.every(isHalfWidth) && isHalfWidth(area)) lastRow.push(area);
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

/** With two columns, rows are dealt to them in turn, so the user's order still reads from the top. */
export const AreaCards = memo(function AreaCards({ columnCount = 1 }: { columnCount?: number }) {
  const { enabledAreas } = useSettings();
  const rows = arrangeRows(enabledAreas);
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
