import type { FileService, PickedFile, SharedFile } from '../src/services/backup/fileService';
import { simulateFailure, type DevEnvironment } from './environment';

export interface FakeFiles extends FileService {
  sharedFiles: { name: string; text: string }[];
  /** What the next `pickFile` returns outside a browser. Null cancels. */
  fileToPick: PickedFile | null;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readText: async () => new TextDecoder().decode(bytes),
    readBytes: async () => bytes,
    release: () => undefined,
  };
}

function downloadInBrowser({ name, mimeType, chunks }: SharedFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([...chunks], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pickInBrowser(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? createPickedFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
}

/** A browser downloads what is shared and opens its own file chooser. */
export function createFakeFiles(environment: DevEnvironment): FakeFiles {
  const isBrowser = typeof document !== 'undefined';
  const files: FakeFiles = {
    sharedFiles: [],
    fileToPick: null,
    async shareFile(file) {
      await simulateFailure(environment, 'files');
      const text = file.chunks.join('');
      files.sharedFiles.push({ name: file.name, text });
      // So that an export can be restored where there is no file chooser.
      files.fileToPick = createPickedFile(file.name, text);
      if (isBrowser) downloadInBrowser(file);
    },
    async pickFile() {
      await simulateFailure(environment, 'files');
      return isBrowser ? pickInBrowser() : files.fileToPick;
    },
  };
  return files;
}
