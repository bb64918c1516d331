import type Ionicons from '@expo/vector-icons/Ionicons';

import type { AgendaKind } from '../domain/agenda/agendaItem';
import type { AreaKey } from '../domain/areas/areaKeys';

export type IconName = keyof typeof Ionicons.glyphMap;

export const areaIcons: Record<AreaKey, IconName> = {
  calendar: 'calendar-outline',
  tasks: 'checkmark-circle-outline',
  notes: 'document-text-outline',
  health: 'heart-outline',
  weather: 'partly-sunny-outline',
  people: 'people-outline',
  money: 'wallet-outline',
  travel: 'airplane-outline',
  garage: 'car-outline',
  routines: 'repeat-outline',
  timers: 'timer-outline',
  deliveries: 'cube-outline',
  countdowns: 'hourglass-outline',
  projects: 'layers-outline',
  content: 'megaphone-outline',
  journal: 'book-outline',
  library: 'library-outline',
  email: 'mail-outline',
};

export const agendaIcons: Record<AgendaKind, IconName> = {
  appointment: 'medical-outline',
  bill: 'wallet-outline',
  birthday: 'gift-outline',
  content: 'megaphone-outline',
  countdown: 'hourglass-outline',
  delivery: 'cube-outline',
  dose: 'medkit-outline',
  event: 'calendar-outline',
  importantDate: 'star-outline',
  priceAlert: 'trending-up-outline',
  project: 'layers-outline',
  registration: 'car-outline',
  reminder: 'notifications-outline',
  task: 'repeat-outline',
  trip: 'airplane-outline',
  weatherAlert: 'rainy-outline',
};
