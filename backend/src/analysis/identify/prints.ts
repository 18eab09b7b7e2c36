import type { PhotoSlot } from '@thrift/core';
import { NOT_NAMES, type Mark } from '../../knowledge/marks.ts';
import { toWords } from '../../knowledge/phrase-index.ts';
import type { PhotoReading, TextLine } from '../read/types.ts';

/** A line of text on the item, weighed by where and how large it stands. */
export interface Print extends TextLine {
  slot: PhotoSlot;
  words: string[];
  /** Its height against the largest legible line in the same photo, up to 1. */
  prominence: number;
  /** One of many lines of one size: a track list, a blurb or care instructions. */
  isSmallPrint: boolean;
  /** At the rim of the photo, where the next item on the rack shows. */
  peripheral: boolean;
  /** Part of a shop's price sticker. */
  onSticker: boolean;
}

const PRICE = /[$£€] ?\d|^\d{1,3}[.,]\d\d$/;
const RIM = 0.42;
const WORDY_LENGTH = 14;
const SAME_SIZE = Math.log(1.25);
const BLOCK_LINES = 4;

function givesAwaySticker({ text }: TextLine): boolean {
  return PRICE.test(text) || NOT_NAMES.findIn(toWords(text)).some(({ entry }) => entry.kind === 'sticker');
}

/** Lines stacked closely in similar print. A maker's hang tag sets its name far larger than its price. */
function sharesSticker(line: TextLine, giveaway: TextLine): boolean {
  const [a, b] = [line.box, giveaway.box];
  const reach = PRICE.test(giveaway.text) ? 2.5 : 4;
  return (
    a.height < 1.5 * b.height &&
    Math.abs(a.y - b.y) < reach * Math.max(a.height, b.height) &&
    Math.abs(a.x - b.x) < Math.max(a.width, b.width)
  );
}

export function toPrints({ slot, lines }: PhotoReading): Print[] {
  const giveaways = lines.filter(givesAwaySticker);
  const prints = lines.map((line) => ({
    ...line,
    slot,
    words: toWords(line.text),
    peripheral: Math.max(Math.abs(line.box.x), Math.abs(line.box.y)) > RIM,
    onSticker: giveaways.some((giveaway) => sharesSticker(line, giveaway)),
  }));
  const legible = prints.filter(({ words, onSticker }) => !onSticker && /[a-z]{3}/.test(words.join('')));
  const tallest = Math.max(0, ...legible.map(({ box }) => box.height));
  const wordy = legible.filter(({ text }) => text.length >= WORDY_LENGTH);
  return prints.map((print) => ({
    ...print,
    prominence: Math.min(1, print.box.height / tallest),
    isSmallPrint:
      wordy.filter(({ box }) => Math.abs(Math.log(box.height / print.box.height)) < SAME_SIZE).length >=
      BLOCK_LINES,
  }));
}

/** The marks that show, within one line or across several. */
export function findMarks<Found extends Mark>(marks: Found[], prints: Print[]): Found[] {
  const lines = prints.map(({ words }) => words.join(' '));
  const texts = [lines.join(' '), ...lines];
  return marks.filter(({ pattern }) => texts.some((text) => pattern.test(text)));
}
