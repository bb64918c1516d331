import {
  isGeneralProse,
  matchLabel,
  matchOpening,
  matchOriginal,
  matchPlain,
  matchWords,
  type Cue,
  type Predicate,
} from './cue';
import { QUOTED_AUTHOR } from './lexicon';

/** Words that address anybody, at any time. */
const hasGeneralWording = matchWords(
  'you|your(?:self)?|never|always|nothing|every(?:thing|one|body)|nunca|siempre|nada|nadie|quien|como si|no es',
);
const hasDefiniteObject = matchOriginal(/^(?:\S+ ){1,2}(?:the|my|our|al|el|la|los|las|mis?|a [A-ZÀ-Þ]\S*) /);
const hasTwoClauses = matchOriginal(/^[^,;]+ [^,;]+[,;] [^,;]+ [^,;]+$/);

/** "Follow your bliss — Joseph Campbell", as opposed to "Send the contract - John Smith". */
const isAttributedSaying: Predicate = (text) => {
  if (!text.hasAttribution || text.hasDigit || (text.hasEverydayNoun && !text.hasAbstractNoun)) return false;
  if (hasGeneralWording(text)) return true;
  const isParticular = text.hasPastVerb || (text.opensWithAction && hasDefiniteObject(text));
  return !isParticular && (text.hasAbstractNoun || hasTwoClauses(text));
};

export const quoteCues: Cue[] = [
  // Advice has the grammar of an errand, but names nothing to act on.
  [
    1,
    (text) =>
      text.isProse && text.opensWithAction && !text.hasDate && !text.hasLaterName && text.hasStatementVerb,
  ],
  // A saying often sets one clause against another.
  [
    1,
    matchWords('but|yet|than|not|never|pero|sino|nunca'),
    isGeneralProse,
    (text) => !text.hasInvention && text.wordCount >= 8,
  ],
  [8, matchLabel('quote|frase|refran|proverb|proverbio|dicho|saying')],
  [8, matchOriginal(/^["“«‘'].{6,}["”»’']\.?(?: ?[–—(-].{2,60})?$/)],
  [7, (text) => text.hasAttribution, matchOriginal(/[.!?"”»] ?[–—~-]/)],
  [
    4,
    (text) => text.hasAttribution && !text.opensWithAction && !text.hasDate && !text.hasDigit,
    matchOriginal(/ -|[–—~]/),
  ],
  [6, isAttributedSaying],
  [
    5,
    matchPlain(`[.!?–—-] (?:[a-z]+ )?${QUOTED_AUTHOR}$`),
    (text) => text.wordCount >= 6 && !text.hasDate && !text.hasEverydayNoun,
  ],
  [
    8,
    matchWords(
      `${QUOTED_AUTHOR} (?:said|wrote|dijo|decia)|(?:dijo|decia|escribio) (?:[a-z]+ )?${QUOTED_AUTHOR}`,
    ),
  ],
  // After a verb such as "read" or "watch", quotation marks enclose a title.
  [5, matchOriginal(/["“«]\S+(?: \S+){3,}["”»]/), (text) => !text.opensWithAction],
  [
    4,
    matchWords(
      '(?:this|that) line|(?<!the |a )quote(?! (?:for|from|on) (?:the|an?|my|our|new) )|overheard|(?:always|once) (?:said|says)|used to say',
    ),
  ],
  [4, matchWords('como (?:dice|decia|dijo)|siempre (?:dice|decia)|refran|frase')],
  [2, matchWords('said|wrote|dijo|decia|escribio'), (text) => text.hasLaterName && !text.hasDigit],
  [
    3,
    matchOpening('he who|those who|whoever|quien|el que|no hay (?:mal|peor|mejor)|no por|mas vale|dime con'),
  ],
  [2.75, (text) => text.isProse && (text.hasAbstractNoun || !text.hasEverydayNoun)],
  [
    2,
    matchOriginal(/^[A-Z][a-z]+ (?:is|es) [a-zñ]+\.$/),
    (text) => !text.opensWithGivenName && !text.hasEverydayNoun,
  ],
  [2, (text) => text.hasAbstractNoun && !text.hasInvention && !text.hasDigit && text.wordCount >= 5],
  [
    1,
    matchWords('you|your|we|who|never|always|nothing|cannot|quien|nunca|siempre|nada|nadie|sino|no|not'),
    (text) => text.isProse && !text.opensInPast,
  ],
];
