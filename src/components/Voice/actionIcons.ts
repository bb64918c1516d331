import type { AreaKey } from '../../domain/areas/areaKeys';
import type { ActionType } from '../../domain/voice/actions';
import type { IconName } from '../../theme/icons';

/** An action without an `icon` takes that of its area. */
export const ACTION_ICONS: Record<ActionType, { area: AreaKey; icon?: IconName }> = {
  capture: { area: 'notes', icon: 'add' },
  createNote: { area: 'notes' },
  appendToNote: { area: 'notes', icon: 'create-outline' },
  finishTask: { area: 'tasks' },
  logRoutine: { area: 'routines' },
  logContact: { area: 'people', icon: 'call-outline' },
  listReconnects: { area: 'people' },
  logFuel: { area: 'garage', icon: 'water-outline' },
  logService: { area: 'garage', icon: 'construct-outline' },
  updateMileage: { area: 'garage', icon: 'speedometer-outline' },
  createTrip: { area: 'travel' },
  addPackingItem: { area: 'travel', icon: 'briefcase-outline' },
  addTripTodo: { area: 'travel', icon: 'list-outline' },
  checkCountdown: { area: 'countdowns' },
  markDeliveryArrived: { area: 'deliveries' },
  listHealthRecords: { area: 'health', icon: 'medkit-outline' },
  setUnreadMailCount: { area: 'email' },
};
