import type { Category } from '@thrift/core';
import type { PhraseMatch } from '../../knowledge/phrase-index.ts';
import type { ProductLine } from '../../knowledge/schema.ts';
import { covers, type Mentions } from './mentions.ts';

const HARDWARE = /^(?:\d+[gt]b|[gt]b|slim|fat|pro|oled|handheld|model|parts|repair|modded)$/;
const DESCRIBING =
  /^(?:new|used|brand|vintage|original|tested|works|working|rare|bundle|edition|limited|black|white|gr[ae]y|silver|red|blue|pink|purple|green|teal|yellow|gold|clear|[a-z]|\d+s?)$/;

/** "Halo 3 Xbox 360" names a console but is a game: it holds a title, and says nothing of hardware. */
export function isGameFor(line: PhraseMatch<ProductLine>, mentions: Mentions, category: Category): boolean {
  const { words, asideAt, fitsAt, subjects } = mentions;
  if (line.entry.group !== 'consoles' || !/console/.test(line.entry.type ?? '')) return false;
  const comesWithExtras = asideAt < fitsAt && asideAt === line.end;
  if (comesWithExtras || words.some((word) => HARDWARE.test(word))) return false;

  const hardwareNames = [line, ...mentions.brands.filter(({ entry }) => entry.makes.has('consoles'))];
  const titleWordsAt = words.flatMap((word, start) =>
    start >= asideAt ||
    DESCRIBING.test(word) ||
    hardwareNames.some((name) => covers(name, { start, end: start + 1 }))
      ? []
      : start,
  );
  // One stray word after a console's name is more likely its colour or edition.
  const enough = category === 'toys_games' ? 1 : 2;
  return subjects.length > 0 || titleWordsAt.length >= enough || titleWordsAt.some((at) => at < line.start);
}
