import { tmpdir } from 'node:os';
import path from 'node:path';

const outputDirectory = process.env.NATIVE_OUTPUT_DIRECTORY ?? path.join(tmpdir(), 'mirador-native');

/** A copy of the project in which `expo prebuild` has run. */
export const prebuildDirectory = path.join(outputDirectory, 'project');
export const bundleDirectory = path.join(outputDirectory, 'bundles');
