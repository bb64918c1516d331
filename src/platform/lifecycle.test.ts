import { AppState } from 'react-native';

import { deviceLifecycle } from './lifecycle';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the app state %s as %s', (appState, expectedState) => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange(appState);
  expect(listener.mock.calls).toEqual([[expectedState]]);
});
