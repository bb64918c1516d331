import { getGrantedPermissions, initialize } from 'react-native-health-connect';

export const READ_TYPES = [
  'Steps',
  'RestingHeartRate',
  'SleepSession',
  'ActiveCaloriesBurned',
  'ExerciseSession',
] as const;
type ReadType = (typeof READ_TYPES)[number];

/** The user grants each type separately, and a query for any other type is rejected. */
export async function listGrantedTypes(): Promise<ReadType[]> {
  await initialize();
  const permissions = await getGrantedPermissions();
  return READ_TYPES.filter((type) =>
    permissions.some(({ recordType, accessType }) => recordType === type && accessType === 'read'),
  );
}
