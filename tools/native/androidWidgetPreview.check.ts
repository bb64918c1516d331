import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readOutputFile } from './prebuildOutput';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

test("the Android widget names a preview image for the launcher's picker", () => {
  const provider = readOutputFile(`${RESOURCE_DIRECTORY}/xml/widgetprovider_miradorwidget.xml`);
  assert.match(provider, /android:previewImage="@drawable\/miradorwidget_preview"/);
});

test('the preview image of the Android widget is a PNG resource', () => {
  assert.equal(readOutputFile(`${RESOURCE_DIRECTORY}/drawable/miradorwidget_preview.png`).slice(1, 4), 'PNG');
});
