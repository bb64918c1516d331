// iOS needs nothing more, because the cover is drawn before its snapshot. Android has its own file.
export { createSystemLock as createDeviceLock } from './systemLock';
