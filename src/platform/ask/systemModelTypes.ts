import type { z } from 'zod';

interface GenerationRequest<Output> {
  /** Fixed text only. Whatever the user wrote belongs in `input`. */
  instructions: string;
  /** Sent as JSON, so that its text cannot end the field that holds it. */
  input: object;
  /** Guides the generation, and validates its result. */
  outputSchema: z.ZodType<Output>;
  maxTokens: number;
}

export interface SystemModel {
  isAvailable(): boolean;
  generateObject<Output>(request: GenerationRequest<Output>): Promise<Output>;
}
