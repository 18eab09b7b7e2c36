import type { BrandChoice } from './brand.ts';
import type { Observation } from './observation.ts';
import type { Print } from './prints.ts';
import { fillerShare, reads, titleCase } from './wording.ts';

const NAME_SHAPE = /^\p{L}[\p{L}'&.-]*(?: [\p{L}'&.-]+){0,2}$/u;

function couldBeName(print: Print, { catalog, subjects }: Observation): boolean {
  return (
    print.prominence > 0.85 &&
    print.confidence > 0.93 &&
    print.text.length >= 4 &&
    NAME_SHAPE.test(print.text) &&
    /[aeiouy]/.test(print.words.join('')) &&
    fillerShare(print) <= 0.5 &&
    !catalog.types.get(print.text) &&
    !subjects.some((subject) => subject.print === print)
  );
}

/** The largest words on a label are its maker's name, even where the catalog has never heard of it. */
export function readUnlistedBrand(seen: Observation, itemPhotoIsLabel: boolean): BrandChoice | null {
  const onLabel = seen.prints.filter(({ slot }) => slot === 'tag' || (slot === 'item' && itemPhotoIsLabel));
  const print = onLabel.find((candidate) => couldBeName(candidate, seen));
  if (!print) return null;
  const name = titleCase(print.text);
  return { name, known: null, isGuess: true, evidence: `${reads(print, name)}, taken to be the brand` };
}
