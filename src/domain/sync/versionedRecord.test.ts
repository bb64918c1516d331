import { buildNoteVersion } from '../../../test/syncDevices';
import { keepLatestVersions } from './versionedRecord';

const EARLIER = '2027-01-12T09:00:00.000Z';
const LATER = '2027-01-12T09:00:00.001Z';

const tombstone = buildNoteVersion('a', 'Zebra', LATER, { deletedAt: LATER });

test.each([
  ['the later write', buildNoteVersion('a', 'Apple', LATER), buildNoteVersion('a', 'Zebra', EARLIER)],
  ['a later deletion', tombstone, buildNoteVersion('a', 'Zebra', EARLIER)],
  ['on a tie, the live record', buildNoteVersion('a', 'Apple', LATER), tombstone],
  ['on a tie, the deletion marker over its tombstone', { ...tombstone, data: {} }, tombstone],
  [
    'on a tie, the greater content',
    buildNoteVersion('a', 'Zebra', LATER),
    buildNoteVersion('a', 'Apple', LATER),
  ],
])('%s wins in either order', (_, winner, loser) => {
  expect([keepLatestVersions([winner, loser]), keepLatestVersions([loser, winner])]).toEqual([
    [winner],
    [winner],
  ]);
});
