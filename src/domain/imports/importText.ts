import { normalizeText } from '../../utils/text';

/** Null when `bytes` are not UTF-8. A byte order mark is dropped. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** A name or title on one line, with composed accents and no control characters. */
export function cleanTitle(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[^ -~\u00a0-\uffff]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Equal for two spellings of a name that differ only in letter case, accents, spacing or a final period. */
export function getNameKey(name: string): string {
  return normalizeText(cleanTitle(name).normalize('NFKC')).replace(/\.$/, '');
}
