// Metro cannot bundle @sqlite.org/sqlite-wasm, so the preview loads it from dev/public.
import { cpSync } from 'node:fs';

cpSync(
  new URL('.', import.meta.resolve('@sqlite.org/sqlite-wasm')),
  new URL('public/sqlite', import.meta.url),
  {
    recursive: true,
  },
);
