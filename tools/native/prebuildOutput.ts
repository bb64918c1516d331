import plist from '@expo/plist';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { prebuildDirectory } from './outputPaths';

export function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(prebuildDirectory, relativePath), 'utf8');
}

export function readOutputPlist(relativePath: string): Record<string, unknown> {
  return plist.parse(readOutputFile(relativePath));
}
