/** `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export function findSpan(text: string, pattern: RegExp): TextSpan | null {
  const match = pattern.exec(text);
  return match && { start: match.index, end: match.index + match[0].length };
}

/** Overwrites `span` with `filler`, so that every index stays valid. */
export function maskSpan(text: string, { start, end }: TextSpan, filler: string): string {
  return text.slice(0, start) + filler.repeat(end - start) + text.slice(end);
}

/** Removes `spans`, and the spaces and punctuation that they leave dangling. */
export function removeSpans(text: string, spans: readonly TextSpan[]): string {
  return spans
    .reduce((maskedText, span) => maskSpan(maskedText, span, ' '), text)
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.;!?](?: |$))/g, '')
    .replace(/,(?=[,.;!?])/g, '')
    .replace(/^[ ,.;:–—-]{1,4}|[ ,;:–—-]{1,4}$/g, '');
}
