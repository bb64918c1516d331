import { findFocusedRoute } from '@react-navigation/native';

import { getSampleId } from '../dev/sample/sampleContext';
import { AREA_KEYS } from '../src/domain/areas/areaKeys';
import { areaViews } from '../src/navigation/areaViews';
import { createLinking } from '../src/navigation/linking';

export const DETAIL_COLLECTIONS = Object.values(areaViews).flatMap(({ detailScreens }) =>
  Object.keys(detailScreens),
);

async function getFirstId(reader, collection) {
  const [record] = await reader.listRecords(collection);
  return record.id;
}

/** By route name, for the routes whose path has parameters. Each takes an app on the sample life. */
const LINK_BUILDERS = {
  Area: () => AREA_KEYS.map((area) => `area/${area}`),
  Record: ({ reader }) =>
    Promise.all(DETAIL_COLLECTIONS.map(async (name) => `record/${name}/${await getFirstId(reader, name)}`)),
  async Event({ context: { sources, today } }) {
    const [event] = await sources.calendar.listEvents({ from: today, to: today });
    return [`event/${event.id}/${today}`];
  },
  Reminder: ({ services }) => [`reminder/${services.calendar.reminders[0].id}`],
  DoseLogForm: () => [`form/doseLog/${getSampleId('medication', 'ibuprofen')}`],
  BillPaymentForm: async ({ reader }) => [`form/billPayment/${await getFirstId(reader, 'billPayment')}`],
  PackingCopy: () => [`copy-packing/${getSampleId('trip', 'lisbon')}`],
  ActionConfirmation: () => [`confirm/finishTask?id=${getSampleId('task', 'lease')}`],
};

/** The links that open `route` on the sample life: one per area, one per detail screen, and otherwise one. */
export async function listRouteLinks(app, { name, path }) {
  if (!path.includes(':')) return [path];
  if (!LINK_BUILDERS[name])
    throw new Error(`LINK_BUILDERS has no entry for route "${name}" (path "${path}")`);
  return LINK_BUILDERS[name](app);
}

/** The name and parameters of the route that `mirador://<path>` opens. */
export function resolveLink(path) {
  const { getStateFromPath, config } = createLinking({});
  return findFocusedRoute(getStateFromPath(path, config));
}
