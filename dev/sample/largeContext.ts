import { capitalizeText } from '../../src/utils/text';
import { repeatTimes, type LargeContext, type SampleContext } from './sampleContext';

const COMMON_WORDS =
  `call buy send pay book plan review fix meeting dentist lease garden invoice birthday school
  insurance flight report kitchen weekend doctor project coffee recipe budget holiday llamar comprar enviar pagar
  reunión médico cumpleaños factura jardín colegio viaje cocina receta seguro regalo película canción`.split(
    /\s+/,
  );
const SYLLABLES =
  'ba be ca co da di el en fa fi ga go la le li ma me mo na no or pa pi ra re ri sa se ta to ul va ve za'.split(
    ' ',
  );
const RARE_WORD_COUNT = 12_000;

/** A Park–Miller generator: the same seed gives the same data set. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function createLargeContext(context: SampleContext, seed: number): LargeContext {
  const getRandom = createRandom(seed);
  const getRandomInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(getRandom() * (maximum - minimum + 1));
  const pickRandom = <Item>(items: readonly Item[]) => items[getRandomInteger(0, items.length - 1)] as Item;
  const rareWords = repeatTimes(RARE_WORD_COUNT, () =>
    repeatTimes(getRandomInteger(2, 4), () => pickRandom(SYLLABLES)).join(''),
  );
  return {
    ...context,
    getRandomInteger,
    pickRandom,
    createRandomText: (wordCount) =>
      capitalizeText(
        repeatTimes(wordCount, () => pickRandom(getRandom() < 0.5 ? COMMON_WORDS : rareWords)).join(' '),
      ),
  };
}
