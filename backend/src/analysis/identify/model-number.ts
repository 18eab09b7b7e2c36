import { GROUPS } from '../../knowledge/groups.ts';
import type { Group } from '../../knowledge/schema.ts';
import type { Print } from './prints.ts';
import { rank } from './ranking.ts';

export interface ModelNumber {
  code: string;
  print: Print;
}

const LABELLED =
  /\b(?:mod[eè]l[eo]?|style|item|cat(?:alog(?:ue)?)?|ref|type|set)\.? ?(?:no|number|#)?\.? ?[:#]? ?((?:[A-Z]{1,4}[ -])?[A-Z\d-]*\d[A-Z\d-]*)/i;
const BARE = /(?<![\w.-])(?:[A-Z]{1,4}-[A-Z]{0,3}\d{1,5}|[A-Z]{1,4}\d{2,5})[A-Z]{0,3}\d?(?![\w.])/;
const CATALOGUE = /\b[A-Z]{2,4}[ -]?\d{3,6}\b/;
/** Registrations, ratings, standards and sizes look like model numbers too. */
const NOT_A_MODEL = /^(?:RN|CA|WPL|AC|DC|UL|EN|ISO|IP|SN|NO|MP|RPM|USB|UK|US|EUR?|ISBN|WR|[WL])[ -]?\d/i;

/** A model, style or catalogue number: one that is labelled so, or else the largest code on a kind of item that has one. */
export function readModelNumber(prints: Print[], group: Group | undefined): ModelNumber | null {
  const family = group && GROUPS[group].family;
  const unlabelled =
    group === 'records'
      ? CATALOGUE
      : family === 'tech' || group === 'tools' || group === 'watches'
        ? BARE
        : null;
  const found = prints.flatMap((print) => {
    const labelled = LABELLED.exec(print.text)?.[1];
    const code = labelled ?? unlabelled?.exec(print.text)?.[0];
    if (!code || code.length < 3 || code.length > 14 || NOT_A_MODEL.test(code) || print.confidence < 0.9)
      return [];
    return { code: code.toUpperCase(), print, isLabelled: labelled !== undefined };
  });
  const timesRead = (code: string): number => found.filter((other) => other.code.startsWith(code)).length;
  return (
    rank(
      found,
      ({ code, print, isLabelled }) => (isLabelled ? 2 : 0) + print.prominence + timesRead(code) / 2,
    )[0]?.entry ?? null
  );
}
