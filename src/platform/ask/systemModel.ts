import { AppleFoundationModels } from '@react-native-ai/apple';
import { z } from 'zod';

import { Unsupported } from '../../domain/errors';
import type { SystemModel } from './systemModelTypes';

/** Apple's on-device model, on iOS 26 and later with Apple Intelligence switched on. */
export const systemModel: SystemModel = {
  isAvailable: () => AppleFoundationModels.isAvailable(),

  async generateObject({ instructions, input, outputSchema, maxTokens }) {
    if (!AppleFoundationModels.isAvailable()) throw new Unsupported('on-device model');
    const parts = await AppleFoundationModels.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: JSON.stringify(input) },
      ],
      // The native parser uses `title` as the name of the generated type.
      { schema: { ...z.toJSONSchema(outputSchema), title: 'Reply' }, maxTokens },
    );
    const json = parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
    return outputSchema.parse(JSON.parse(json));
  },
};
