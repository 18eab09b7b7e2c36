import { isEnglishWord } from '../../knowledge/english.ts';
import { GROUPS } from '../../knowledge/groups.ts';
import { MARKS } from '../../knowledge/marks.ts';
import type { ItemType } from '../../knowledge/schema.ts';
import type { BrandChoice } from './brand.ts';
import type { Observation } from './observation.ts';
import { findMarks, type Print } from './prints.ts';
import { fillerShare, reads, titleCase } from './wording.ts';

const NAME_SHAPE = /^\p{L}[\p{L}'&.]*(?:[ -][\p{L}'&.]+){0,2}$/u;
/** Everyday words are a name only where they stand this much taller than the label's other print. */
const STANDS_OUT = 1.3;

function couldBeName(print: Print, { catalog, subjects, lines }: Observation): boolean {
  return (
    print.prominence > 0.75 &&
    print.confidence > 0.85 &&
    print.text.length >= 4 &&
    NAME_SHAPE.test(print.text) &&
    /[aeiouy]/.test(print.words.join('')) &&
    fillerShare(print) <= 0.5 &&
    findMarks(MARKS.clues, [print]).length === 0 &&
    !catalog.types.get(print.text) &&
    ![...subjects, ...lines].some((sighting) => sighting.print === print && sighting.coverage > 0.6)
  );
}

function isCoined({ words }: Print): boolean {
  return !words.every(isEnglishWord);
}

function standsOut(print: Print, { prints }: Observation): boolean {
  const others = prints.filter((other) => other.slot === print.slot && other.prominence < 0.75);
  const rivals = prints.filter(
    (other) => other.slot === print.slot && other.box.height * STANDS_OUT > print.box.height,
  );
  return rivals.length <= 2 && (others.length > 0 || print.slot === 'tag');
}

/**
 * The largest words on a label are its maker's name, even where the catalog has never heard of it, and so
 * is a single coined word on a machine. `type` is null where the item photo is itself of a label.
 */
export function readUnlistedBrand(seen: Observation, type: ItemType | null): BrandChoice | null {
  const isMachine =
    type !== null && (['tech', 'gear'].includes(GROUPS[type.group].family) || type.group === 'board_games');
  const print = seen.prints.find((candidate) => {
    if (!couldBeName(candidate, seen)) return false;
    const isOnLabel = candidate.slot === 'tag' || (candidate.slot === 'item' && type === null);
    const headsLabel = seen.prints.find(({ slot }) => slot === candidate.slot) === candidate;
    if (isOnLabel)
      return (
        standsOut(candidate, seen) ||
        (headsLabel && isCoined(candidate)) ||
        (isCoined(candidate) && !candidate.isSmallPrint)
      );
    return isMachine && candidate.words.length === 1 && isCoined(candidate) && candidate.confidence > 0.96;
  });
  if (!print) return null;
  // A name is often stacked over two lines of one size.
  const next = seen.prints[seen.prints.indexOf(print) + 1];
  const goesOn =
    next?.slot === print.slot &&
    print.words.length + next.words.length <= 3 &&
    next.box.y - print.box.y < 1.5 * print.box.height &&
    couldBeName(next, seen);
  const name = titleCase(goesOn ? `${print.text} ${next.text}` : print.text);
  return { name, known: null, isGuess: true, evidence: `${reads(print, name)}, taken to be the brand` };
}
