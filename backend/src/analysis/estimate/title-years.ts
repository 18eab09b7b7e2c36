import { parseEra, type Years } from '../../knowledge/era.ts';
import { GROUPS } from '../../knowledge/groups.ts';
import type { Group } from '../../knowledge/schema.ts';

const SAYS_OLD = /\b(?:vintage|vtg|antique)\b/;
const ERA =
  /\b(?:(?:1[6-9]|20)\d\d|(?:1[6-9]|20)?\d0s|y2k|mid ?century|mcm|art deco|victorian|vintage|vtg|antique)\b/g;
/** "Since 1853" and "size 40S" date nothing. */
const UNDATING_BEFORE = /\b(?:since|est|size|sz|model|style|no) $/;
/** Nor do "1950s style" and "2000 pieces". */
const UNDATING_AFTER =
  /^ (?:style|inspired|look|wash|fit|feel|finish|pieces?|pcs?|watts?|w|mah|thread|count|ct)\b/;
/** Suit and waist sizes look like decades. */
const SIZE_LIKE = /^[1-5]0s$/;

/** When a title says its item was made. `freeWords` are those outside any name, such as Air Max 90s. */
export function findYears(freeWords: string[], group: Group | null, thisYear: number): Years | null {
  const text = freeWords.join(' ');
  const saysOld = SAYS_OLD.test(text);
  const numbersAreModels = !saysOld && group !== null && ['tech', 'gear'].includes(GROUPS[group].family);
  const eras = [...text.matchAll(ERA)].filter(({ 0: era, index }) => {
    if (UNDATING_BEFORE.test(text.slice(0, index)) || UNDATING_AFTER.test(text.slice(index + era.length)))
      return false;
    if (/^\d{4}$/.test(era)) return !numbersAreModels && Number(era) <= thisYear + 1;
    return saysOld || !SIZE_LIKE.test(era);
  });
  return parseEra(eras.map(([era]) => era).join(', '), thisYear);
}
