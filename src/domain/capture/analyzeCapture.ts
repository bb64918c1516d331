import { MAX_TITLE_LENGTH } from '../records/fieldSchemas';
import { TARGET_AREAS, type CaptureEntry, type CaptureTarget } from './captureEntry';
import { buildCaptureInput, type CaptureEnvironment, type CaptureInput } from './entries/captureInput';
import { readDelivery } from './entries/deliveryEntry';
import { readBill, readFuel } from './entries/moneyEntries';
import { readBirthday, readInteraction, readPerson } from './entries/peopleEntries';
import { readNote, readQuote, readTask } from './entries/textEntries';
import { readTimer } from './entries/timerEntry';
import { readPackingItem, readTrip } from './entries/travelEntries';
import { classifyByRules, isConfident, type Classification } from './kinds/classifyByRules';
import { CAPTURE_KINDS } from './schema';

export const MAX_CAPTURE_LENGTH = MAX_TITLE_LENGTH;

const AREA_READERS = [
  readTimer,
  readFuel,
  readBill,
  readBirthday,
  readInteraction,
  readTrip,
  readPackingItem,
  readDelivery,
];

export interface CaptureAnalysis {
  input: CaptureInput;
  ruleClassification: Classification;
  /** The filled-in record of an area, when the text is clearly one. */
  areaEntry: CaptureEntry | null;
}

interface CaptureProposal {
  target: CaptureTarget;
  /** What the user can choose from: the recognised area, if any, and the five kinds. */
  targets: CaptureTarget[];
  classification: Classification;
  /** Nothing reached the confidence threshold, so the user confirms the note. */
  isUncertain: boolean;
}

function findAreaEntry(input: CaptureInput): CaptureEntry | null {
  // Further lines would have no field to go to.
  if (input.details !== '') return null;
  const entries = AREA_READERS.map((readAreaEntry) => readAreaEntry(input));
  return (
    entries.find((entry) => entry && input.settings.enabledAreas.includes(TARGET_AREAS[entry.target])) ?? null
  );
}

/** Synchronous and free of I/O, so that it can run on every keystroke. */
export function analyzeCapture(text: string, environment: CaptureEnvironment): CaptureAnalysis {
  const input = buildCaptureInput([...text].slice(0, MAX_CAPTURE_LENGTH).join(''), environment);
  return {
    input,
    ruleClassification: classifyByRules(input.text, input.schedule !== null || input.repeat !== null),
    areaEntry: findAreaEntry(input),
  };
}

/** A recognised area comes first, then a confident model, then the rules. */
export function proposeTarget(
  { areaEntry, ruleClassification }: CaptureAnalysis,
  modelClassification: Classification | null = null,
): CaptureProposal {
  const classification =
    modelClassification && isConfident(modelClassification) ? modelClassification : ruleClassification;
  const areaTargets = areaEntry && areaEntry.target !== 'person' ? [areaEntry.target] : [];
  return {
    target: areaEntry?.target ?? classification.kind,
    targets: [...areaTargets, ...CAPTURE_KINDS],
    classification,
    isUncertain: areaEntry === null && !isConfident(classification),
  };
}

/** `target` is one of the proposal's `targets`. */
export function readEntry({ input, areaEntry }: CaptureAnalysis, target: CaptureTarget): CaptureEntry {
  if (areaEntry?.target === target) return areaEntry;
  if (target === 'task') return readTask(input);
  if (target === 'person') return readPerson(input);
  if (target === 'quote') return readQuote(input);
  return readNote(input, target === 'idea' ? 'idea' : 'note');
}
