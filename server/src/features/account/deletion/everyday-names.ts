import { isTradeWord } from '../../records/pdf/trade-words';

const NAMES = `
  amber april art august autumn baker ball bank bar bell best bill black blue bob bond booth box
  bright brook brown buck burn can cash chance chase clay cliff cook cross dash dawn day dean do
  don dot drew east faith field fine frank free friday frost gene go gold good grace grant gray
  green grey guy hall hand he head hill hope house hunt ivy jade joy june king lane law little lock
  long love low man march mark marks may miles monday more nick north page park pat pay pearl penny
  pierce pin ping pink price quick ray read reed rice rich ring river rob rock rod rose ruby rush
  rusty sandy sharp she short silver sky small snow so son soon south spring stone street strong
  sue summer sun sunday sunny swift tan to wall ward warren well west white will win winter wood
  you young`;

const PARTICLES = `
  al bin da das de del della den der di dos dr du el jr la le miss mr mrs ms of sr st ten van von`;

const WORDS = new Set(`${NAMES} ${PARTICLES}`.trim().split(/\s+/));

/** Whether a folded part of a name is also a word in its own right, like Will or Glass. */
export const isEverydayWord = (word: string): boolean => WORDS.has(word) || isTradeWord(word);
