import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { parseFailureModes } from '../../dev/environment';
import { App } from '../../src/App';
import { sheetRoutes } from '../../src/navigation/routes';
import { getTranslator } from '../../src/services/localization';
import { createTestRuntime } from '../createTestRuntime';
import { pressButton } from '../renderApp';
import { resolveLink } from '../routeLinks';
import { buildFailOption, ROUTE_STATES } from '../routeStates';

const { t } = getTranslator('en');
const TAB_PATHS = ['', 'calendar', 'ask', 'areas'];
const EMPTY_STATE_TEXT = /^(Nothing |No .* yet|All clear|Not here any more)/;

const readingRoutes = Object.entries(ROUTE_STATES).filter(([, { isStatic }]) => !isStatic);
const recordRoutes = readingRoutes.filter(([, { path }]) => path.startsWith('record/'));
const staticRoutes = Object.entries(ROUTE_STATES).filter(([, { isStatic }]) => isStatic);

/**
 * Opens a route while every read is in failure `mode`, except that of `readableRecord`. The Ask tab is
 * the smallest screen to have beneath it.
 */
async function renderFailingRoute({ path, segment, searchText }, mode, readableRecord) {
  const isTab = TAB_PATHS.includes(path);
  const isSheet = sheetRoutes.some(({ name }) => name === resolveLink(path).name);
  const app = await createTestRuntime({
    scenario: 'sample',
    now: '2027-06-08T09:41',
    region: 'IE',
    initialUrl: `mirador://${isTab ? path : 'ask'}`,
  });
  if (readableRecord) {
    const record = await app.reader.getRecord(readableRecord.collection, readableRecord.id);
    jest.spyOn(app.reader, 'getRecord').mockResolvedValueOnce(record);
  }
  Object.assign(app.environment.failureModes, parseFailureModes(buildFailOption(mode)));
  await render(<App services={app.services} />);
  await screen.findByTestId('tab-bar');
  if (!isTab) {
    await act(() => app.incomingUrls.emit(`mirador://${isSheet ? '' : 'ask/'}${path}`));
    await screen.findAllByLabelText(/^(Back|Close)$/);
  }
  if (segment) await fireEvent.press((await screen.findAllByRole('tab', { name: t(segment) }))[0]);
  if (searchText) await fireEvent.changeText(await screen.findByRole('searchbox'), searchText);
  return app;
}

/** What the visible screen says about its reads. */
function describeScreen() {
  const listTexts = (pattern) => screen.queryAllByText(pattern).map(({ props }) => props.children);
  return {
    retryCount: screen.queryAllByText('Retry').length,
    errorCount: listTexts(/^Couldn’t load/).length,
    isLoading: screen.queryAllByLabelText('Loading').length + listTexts('Loading').length > 0,
    emptyStateTexts: listTexts(EMPTY_STATE_TEXT),
  };
}

test.each(readingRoutes)('%s shows one error for its failed reads, and Retry recovers', async (_, route) => {
  const { environment } = await renderFailingRoute(route, 'error');
  await waitFor(() =>
    expect(describeScreen()).toEqual({ retryCount: 1, errorCount: 1, isLoading: false, emptyStateTexts: [] }),
  );

  environment.failureModes = {};
  await pressButton('Retry');

  await waitFor(() =>
    expect(describeScreen()).toMatchObject({ retryCount: 0, errorCount: 0, isLoading: false }),
  );
  expect(screen.queryByText('Not here any more')).toBeNull();
});

test.each(recordRoutes)(
  '%s shows no empty state or skeleton when only its related records fail',
  async (_, route) => {
    await renderFailingRoute(route, 'error', resolveLink(route.path).params);
    await waitFor(() => expect(describeScreen()).toMatchObject({ isLoading: false, emptyStateTexts: [] }));
  },
);

test.each(staticRoutes)('%s waits for no read', async (_, route) => {
  await renderFailingRoute(route, 'hang');
  await waitFor(() => expect(describeScreen()).toMatchObject({ retryCount: 0, isLoading: false }));
});
