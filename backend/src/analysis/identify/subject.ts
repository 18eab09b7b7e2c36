import { GROUPS } from '../../knowledge/groups.ts';
import { promptFor } from '../../knowledge/looks.ts';
import type { Group, Subject } from '../../knowledge/schema.ts';
import type { Sighting } from './name-finder.ts';
import type { Observation } from './observation.ts';
import { rank, shareOf } from './ranking.ts';
import { reads } from './wording.ts';

export interface SubjectChoice {
  subject: Subject;
  isGuess: boolean;
  evidence: string;
}

const ACCEPT_AT = 3.5;
const BY_LOOK = { share: 0.9, score: -3 };

function canFeature(group: Group, { kind }: Subject): boolean {
  if (kind === 'author') return group === 'books';
  if (kind === 'musician')
    return ['records', 'tapes_cds', 'tops', 'knitwear', 'hats', 'art', 'memorabilia'].includes(group);
  return group !== 'records' && !['coins', 'gear'].includes(GROUPS[group].family);
}

function weigh({ entry, key, errors, print, coverage }: Sighting<Subject>, lookShare: number): number {
  return (
    0.35 * Math.min(key.length, 10) +
    3 * print.prominence +
    coverage +
    3 * Math.sqrt(lookShare) -
    (14 * errors) / key.length -
    (entry.ordinary ? 3 : 0)
  );
}

/** The artist, author, character or team that the item is by or about. */
export function chooseSubject(seen: Observation, group: Group): SubjectChoice | null {
  const { item } = seen.likeness;
  const byLook = item
    ? rank(seen.catalog.subjects.entries, (subject) => item(promptFor.subject(subject))).slice(0, 3)
    : [];
  const [read] = rank(
    seen.subjects.filter(({ entry }) => canFeature(group, entry)),
    (sighting) =>
      weigh(
        sighting,
        shareOf(byLook, (entry) => entry === sighting.entry),
      ),
  );
  if (read && read.score >= ACCEPT_AT) {
    const { entry, print } = read.entry;
    return { subject: entry, isGuess: false, evidence: reads(print, entry.name) };
  }

  const [first] = byLook;
  if (!first || first.share < BY_LOOK.share || first.score < BY_LOOK.score) return null;
  if (!canFeature(group, first.entry)) return null;
  return { subject: first.entry, isGuess: true, evidence: `It looks like ${first.entry.name}` };
}
