import { z } from 'zod';

import { defineDeviceValue } from '../deviceValues';

/** The text of a capture that was dismissed without saving. */
export const captureDraftValue = defineDeviceValue('captureDraft', z.string(), '');
