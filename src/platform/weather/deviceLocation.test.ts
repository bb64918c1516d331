import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { createDeviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Lowest: 1 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const buildPosition = (latitude, longitude) => ({
  coords: { latitude, longitude, accuracy: 3000 },
  timestamp: 0,
});

test('uses a recent known position', async () => {
  getLastKnownPositionAsync.mockResolvedValue(buildPosition(40.42, -3.7));
  expect(await createDeviceLocation().getPosition()).toEqual({ lat: 40.42, lon: -3.7 });
});

test('asks for a new position when none is known', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue(buildPosition(38.72, -9.13));
  expect(await createDeviceLocation().getPosition()).toEqual({ lat: 38.72, lon: -9.13 });
});

test('rejects when location services are off', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  await expect(createDeviceLocation().getPosition()).rejects.toThrow('Location services are disabled');
});
