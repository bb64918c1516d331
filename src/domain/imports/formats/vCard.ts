import { decode as decodeQuotedPrintable } from 'quoted-printable';
import VCard from 'vcf';

import { RowError, type SkippedRow } from '../importErrors';
import { decodeUtf8 } from '../importText';
import type { Contact, ContactDate, ImportBatch, Numbered, ParseContext } from '../importTypes';
import { visitRows } from '../visitRows';

const CARD_START = /(?=BEGIN:VCARD[ \t]*$)/im;
const CARD_END = /^END:VCARD/im;
const DATE = /^(\d{4}|--)-?(\d{2})-?(\d{2})(?:$|[T ])/;
const ANNIVERSARY_FIELDS = ['anniversary', 'xanniversary', 'xmsanniversary', 'xevolutionanniversary'];

interface Property {
  /** Lower-case, without hyphens. */
  field: string;
  parameters: Record<string, string | string[] | undefined>;
  rawValue: string;
}

export function isVCard(text: string): boolean {
  return CARD_START.test(text);
}

/** One property per line. The library joins neither quoted-printable soft breaks nor lines that end in LF. */
function unfoldLines(cardText: string): string[] {
  const properties: string[][] = [];
  let isQuotedPrintable = false;
  let hasSoftBreak = false;
  for (const line of cardText.split('\n')) {
    const isFolded = !hasSoftBreak && /^[ \t]/.test(line);
    if (!hasSoftBreak && !isFolded) {
      properties.push([]);
      isQuotedPrintable = /^[^:]*QUOTED-PRINTABLE/i.test(line);
    }
    hasSoftBreak = isQuotedPrintable && line.trimEnd().endsWith('=');
    properties.at(-1)?.push((hasSoftBreak ? line.trimEnd().slice(0, -1) : line).slice(isFolded ? 1 : 0));
  }
  // The library's trimming takes quadratic time on a long run of white space.
  return properties.map((parts) => parts.join('').replace(/\s+/g, ' ').trim()).filter(Boolean);
}

function parseProperties(cardText: string): Property[] {
  const endIndex = cardText.search(CARD_END);
  if (endIndex < 0) throw new RowError('malformedCard');
  const lines = [...unfoldLines(cardText.slice(0, endIndex)), 'END:VCARD'];
  try {
    const [, properties] = new VCard().parse(lines.join(VCard.EOL)).toJSON();
    return properties.map(([field, parameters, , value = '']) => ({
      field: field.toLowerCase(),
      parameters,
      rawValue: [value].flat().join(';'),
    }));
  } catch {
    throw new RowError('malformedCard');
  }
}

/** The value with its backslash escapes still in place. */
function decodeValue({ parameters, rawValue }: Property): string {
  // Version 2.1 may give the encoding without its name, which the library files under `type`.
  if (!/quoted-printable/i.test([parameters.encoding, parameters.type].join())) return rawValue;
  const bytes = Uint8Array.from(decodeQuotedPrintable(rawValue), (character) => character.charCodeAt(0));
  const text = /^[ -~]*$/.test(rawValue) ? decodeUtf8(bytes) : null;
  if (text === null) throw new RowError('cardNotUtf8');
  return text;
}

function unescapeText(text: string): string {
  return text.replace(/\\(.)/g, (_, character: string) => (/n/i.test(character) ? ' ' : character)).trim();
}

function readText(property: Property | undefined): string {
  return property ? unescapeText(decodeValue(property)) : '';
}

function readComponents(property: Property | undefined): string[] {
  return property
    ? decodeValue(property)
        .split(/(?<!\\);/)
        .map(unescapeText)
    : [];
}

function parseDate(property: Property): ContactDate | null {
  const [, year, month, day] = DATE.exec(readText(property)) ?? [];
  if (!year) return null;
  const hasYear = year !== '--' && year !== property.parameters.xAppleOmitYear;
  return { year: hasYear ? Number(year) : null, month: Number(month), day: Number(day) };
}

function readContact(properties: Property[], onInvalidDate: (value: string, name: string) => void): Contact {
  const findProperty = (name: string) => properties.find(({ field }) => field === name);

  function composeName(): string {
    const [family, given, middle, prefix, suffix] = readComponents(findProperty('n'));
    return [prefix, given, middle, family, suffix].filter(Boolean).join(' ');
  }
  const name =
    readText(findProperty('fn')) || composeName() || (readComponents(findProperty('org'))[0] ?? '');

  function readDate(property: Property | undefined): ContactDate | null {
    const date = property ? parseDate(property) : null;
    if (!date && readText(property)) onInvalidDate(readText(property), name);
    return date;
  }

  // Apple and Google give a date's label as a second property of the same group.
  const labels = new Map(
    properties.filter(({ field }) => field === 'xablabel').map((label) => [label.parameters.group, label]),
  );
  const dates = properties.flatMap((property) => {
    const isAnniversary = ANNIVERSARY_FIELDS.includes(property.field);
    const date = isAnniversary || property.field === 'xabdate' ? readDate(property) : null;
    if (!date) return [];
    return { label: isAnniversary ? 'anniversary' : readText(labels.get(property.parameters.group)), date };
  });

  const phones = properties.filter(({ field }) => field === 'tel');
  const phone = phones.find(({ parameters }) => /cell|iphone/.test(String(parameters.type))) ?? phones[0];
  return {
    name,
    phone: readText(phone).replace(/^tel:/i, ''),
    birthday: readDate(findProperty('bday')),
    dates,
  };
}

/** Reads vCard 2.1, 3.0 and 4.0 from `text`, whose lines end in LF. */
export async function readVCards(text: string, { onProgress }: ParseContext): Promise<ImportBatch> {
  const cards = text
    .slice(text.search(CARD_START))
    .split(CARD_START)
    .map((cardText, index) => ({ rowNumber: index + 1, cardText }));
  const entries: Numbered<Contact>[] = [];
  const omissions: SkippedRow[] = [];
  const skippedRows = await visitRows(cards, onProgress, ({ rowNumber, cardText }) => {
    const contact = readContact(parseProperties(cardText), (value, title) =>
      omissions.push({ rowNumber, reason: 'dateOmitted', title, value }),
    );
    entries.push({ ...contact, rowNumber });
  });
  return { kind: 'people', entries, skippedRows: [...skippedRows, ...omissions] };
}
