import { AREA_KEYS } from '../../../domain/areas/areaKeys';
import { areaViews } from '../../areaViews';
import type { RouteProps } from '../../routeDefinition';
import { MissingPage } from './MissingPage';

export function AreaScreen({ route }: RouteProps<'Area'>) {
  const { area, section } = route.params;
  // A link can carry any text as `area`.
  if (!AREA_KEYS.includes(area)) return <MissingPage />;
  const { Screen } = areaViews[area];
  return <Screen section={section} />;
}
