import { splitWords } from '../search/words';

// Words that never change what a question asks for. Negations, comparisons and words such as
// "last" or "after" are absent on purpose: left over, they stop a built-in answer.
const STOP_WORDS = new Set(
  splitWords(`
    a about again all already altogether am an and any anything are at be been can check could currently d did do
    does exactly far for from get give go going gonna got had has have hello hey hi how i in is it just know let
    like list ll look looking looks m many me mirador much my now of ok on our out overall please re remind right
    s see show so some something still stuff tell thanks that the there thing things to total up ve want was we
    were what whats when where which will with would yet you actually quick quickly oh um okay remember us its
    actualmente ahora al algo algun alguna algunas alguno algunos como con cosas cual cuales cuando cuanta cuantas
    cuanto cuantos dame de decirme del dime donde el en ensename era es esta estan estoy favor fue gracias ha han
    hay he hemos hola la las le les lista lo los mi mis muestra muestrame nos nuestra nuestro nuestros oye para
    podrias por puedes que quiero recuerdame saber se sera son su tenemos tengo tiene todas todavia todo todos un
    una unas unos va vamos van ver voy y ya yo aun porfa bueno pues
    mismo sabes recuerdas exactamente estamos`),
);

const SYNONYMS = new Map(
  [
    'mum mom mother mummy mommy mama madre',
    'dad father daddy papa padre',
    'flight flights fly flying plane',
    'vuelo vuelos volar volamos avion',
    'colegio cole escuela',
    'wedding marry married marrying',
    'comida comer comemos almuerzo',
    'cena cenar ceno cenamos',
    'tyre tyres tire tires',
    'neumatico neumaticos rueda ruedas',
  ]
    .map(splitWords)
    .flatMap((words) => words.map((word) => [word, words.join()] as const)),
);

const INFLECTED_WORD = /^(.{3,}?)(?:acion|ation|amiento|ando|iendo|ing|ated?|ad[oa]|ed|[aei]r|[aeos])*$/;

/** The words of `text` that carry its meaning. */
export function listContentWords(text: string): string[] {
  // "Son" is a stop word in Spanish only.
  return splitWords(text).filter(
    (word, index, words) => !STOP_WORDS.has(word) || (word === 'son' && words[index - 1] === 'my'),
  );
}

/** Prefixes for the search index. A plural ending is cut, so that "keys" finds "key". */
export function listSearchTerms(text: string): string[] {
  const words = listContentWords(text).filter((word) => word.length > 1);
  return [...new Set(words.map((word) => word.replace(/(?<=[a-z]{3})e?s$/, '')))];
}

/** The same key for words such as "Mum" and "mother". Endings are kept: Mario is not María. */
export function getNameKey(word: string): string {
  return SYNONYMS.get(word) ?? word;
}

/** The same key for forms such as "running" and "run", or "meditación" and "meditar". */
export function getStemKey(word: string): string {
  return SYNONYMS.get(word) ?? word.replace(INFLECTED_WORD, '$1').replace(/([a-z])\1$/, '$1');
}

/** For each of `words` without a synonym, a prefix of every word that has the same `getStemKey`. */
export function listStemPrefixes(words: readonly string[]): string[] {
  return words.filter((word) => !SYNONYMS.has(word)).map(getStemKey);
}
