import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { buildFailOption, ROUTE_STATES } from '../../test/routeStates';
import { defineScreenshots, findSkeletons } from './defineScreenshots';

/** The states of one entry of `ROUTE_STATES` that no feature's spec takes. */
function listStates([name, { path, height, segment, searchText, content, empty, isStatic }]) {
  async function openRoute(page, t) {
    if (segment)
      await page
        .getByRole('tab', { name: t(segment), exact: true })
        .first()
        .click();
    if (searchText) await page.getByRole('searchbox').fill(searchText);
  }
  function buildFailureState(mode, findIndicator) {
    async function prepare(page, t) {
      await openRoute(page, t);
      const indicators = findIndicator(page, t);
      await indicators.first().waitFor();
      await indicators.evaluateAll(([first]) => first?.scrollIntoView({ block: 'nearest' }));
    }
    return { path, height, fail: buildFailOption(mode), prepare };
  }
  const findRetry = (page, t) => page.getByRole('button', { name: t('common.retry') });
  return [
    !content && [name, { path, height, prepare: openRoute }],
    empty === true && [`${name}Empty`, { path, height, scenario: 'empty', prepare: openRoute }],
    !isStatic && [`${name}Loading`, buildFailureState('hang', findSkeletons)],
    !isStatic && [`${name}Error`, buildFailureState('error', findRetry)],
  ].filter(Boolean);
}

defineScreenshots('routes', Object.fromEntries(Object.entries(ROUTE_STATES).flatMap(listStates)));

test('each screenshot that ROUTE_STATES names is taken by a feature’s spec', () => {
  const testList = execFileSync('npx', ['playwright', 'test', '--project', 'screenshots', '--list'], {
    encoding: 'utf8',
  });
  const names = Object.values(ROUTE_STATES)
    .flatMap(({ content, empty }) => [content, empty])
    .filter((name) => typeof name === 'string');
  expect(names.filter((name) => !testList.includes(`› ${name.replace('/', ' ')} `))).toEqual([]);
});
