import type { Services } from '../../services/services';

function throwUnavailable(memberPath: string): never {
  throw new Error(`services.${memberPath} is not available on tvOS`);
}

function createUnavailableService<Name extends keyof Services>(name: Name): Services[Name] {
  // The call throws, not the property read, because React's development tools inspect props.
  const handler: ProxyHandler<object> = {
    get: (target, member) =>
      Reflect.get(target, member) ??
      (typeof member === 'string' ? () => throwUnavailable(`${name}.${member}`) : undefined),
  };
  return new Proxy({}, handler) as Services[Name];
}

/** What the TV app does not have. Every permission is `unavailable`, and any other call throws. */
export const unavailableServices = {
  permissions: {
    getStatus: async () => 'unavailable' as const,
    request: async () => 'unavailable' as const,
    openSettings: async () => throwUnavailable('permissions.openSettings'),
  },
  DateTimePicker: () => throwUnavailable('DateTimePicker'),
  assistant: createUnavailableService('assistant'),
  calendar: createUnavailableService('calendar'),
  classifier: createUnavailableService('classifier'),
  contacts: createUnavailableService('contacts'),
  dictation: createUnavailableService('dictation'),
  files: createUnavailableService('files'),
  haptics: createUnavailableService('haptics'),
  health: createUnavailableService('health'),
  launcher: createUnavailableService('launcher'),
  links: createUnavailableService('links'),
  liveTimers: createUnavailableService('liveTimers'),
  location: createUnavailableService('location'),
  lock: createUnavailableService('lock'),
  mail: createUnavailableService('mail'),
  notifications: createUnavailableService('notifications'),
  voice: createUnavailableService('voice'),
  watch: createUnavailableService('watch'),
  widgets: createUnavailableService('widgets'),
} satisfies Partial<Services>;
