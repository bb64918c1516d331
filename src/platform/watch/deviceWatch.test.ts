import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native module is replaced, so the library's own queue handling runs.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  dequeueUserInfo: jest.fn(),
  getQueuedUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
};
NativeModules.WatchConnectivity = nativeModule;
const watch = jest.requireActual('./deviceWatch').createDeviceWatch();

let unsubscribe = () => undefined;
afterEach(() => unsubscribe());

async function collectCommands(queuedUserInfo) {
  const commands = [];
  nativeModule.getQueuedUserInfo.mockResolvedValue(queuedUserInfo);
  unsubscribe = watch.subscribeToCommands((json) => commands.push(json));
  await new Promise(setImmediate);
  return commands;
}

test('passes on the commands that arrived before the subscription, oldest first', async () => {
  const commands = await collectCommands({
    1799766000002: { id: 'b', command: 'second' },
    1799766000001: { id: 'a', command: 'first' },
  });
  expect(commands).toEqual(['first', 'second']);
});

test('passes on a command that arrives later', async () => {
  const commands = await collectCommands({});
  DeviceEventEmitter.emit('WatchUserInfoReceived', {
    id: '1799766000001',
    timestamp: 1799766000001,
    userInfo: { id: 'a', command: 'later' },
  });
  expect(commands).toEqual(['later']);
});

test('skips user info that holds no command', async () => {
  expect(await collectCommands({ 1: { command: 7 }, 2: {}, 3: { command: 'valid' } })).toEqual(['valid']);
});

test('sends the state as text, so that its nulls are accepted', () => {
  watch.publishState({ days: [{ time: null }] });
  expect(nativeModule.updateApplicationContext).toHaveBeenCalledWith({ state: '{"days":[{"time":null}]}' });
});
