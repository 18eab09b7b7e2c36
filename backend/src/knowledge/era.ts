/** When an item was made. Most marks give only one of the two ends. */
export interface Years {
  from: number | null;
  to: number | null;
}

export interface Dating {
  era: string | null;
  isVintage: boolean;
  vintageLabel: string | null;
}

const VINTAGE_AGE = 20;
const ANTIQUE_AGE = 100;
const Y2K = { from: 1998, to: 2006 };

const ERA_NAMES: [RegExp, Years][] = [
  [/\by2k\b/, Y2K],
  [/\bmid[ -]?century\b|\bmcm\b/, { from: 1945, to: 1969 }],
  [/\bart deco\b/, { from: 1920, to: 1939 }],
  [/\bvictorian\b/, { from: 1837, to: 1901 }],
];

function fullDecade(digits: string): number {
  if (digits.length === 4) return Number(digits);
  return Number(digits) + (Number(digits) <= 10 ? 2000 : 1900);
}

/** "1998–02" runs into the next century, but "2019-05" is a month. */
function nextYearEnding(year: number, ending: number): number {
  const ahead = (ending - (year % 100) + 100) % 100;
  return ending < year % 100 && ahead > 30 ? year : year + ahead;
}

/** Reads an era as people write it: "1964", "90s", "1980's", "1949–90", "before 1997", "Y2K", "vintage". */
export function parseEra(text: string, thisYear: number): Years | null {
  const era = text.toLowerCase().replace(/['’]/g, '');
  const spans = [
    ...era.matchAll(/\b(?:((?:1[6-9]|20)?\d0) ?s|((?:1[6-9]|20)\d\d)(?: ?[-–—] ?(\d\d))?)\b/g),
  ].map(([, decade, year, shortEnd]) => {
    if (decade) return { from: fullDecade(decade), to: fullDecade(decade) + 9 };
    return {
      from: Number(year),
      to: shortEnd ? nextYearEnding(Number(year), Number(shortEnd)) : Number(year),
    };
  });
  if (spans.length === 0) {
    if (/\bantique\b/.test(era)) return { from: null, to: thisYear - ANTIQUE_AGE };
    const named = ERA_NAMES.find(([pattern]) => pattern.test(era))?.[1];
    return named ?? (/\b(?:vintage|vtg)\b/.test(era) ? { from: null, to: thisYear - VINTAGE_AGE } : null);
  }
  const from = Math.min(...spans.map((span) => span.from));
  const to = Math.max(...spans.map((span) => span.to));
  if (/\b(?:before|pre)\b/.test(era)) return { from: null, to: from };
  if (/\b(?:earlier|older)\b/.test(era)) return { from: null, to };
  if (/\b(?:later|newer|after|since)\b/.test(era)) return { from, to: null };
  return { from, to };
}

function decadeOf(year: number): number {
  return year - (year % 10);
}

function eraText({ from, to }: Years): string | null {
  if (from === null) return to === null ? null : `${to} or earlier`;
  if (to === null) return `${from} or later`;
  if (from === to) return String(from);
  return decadeOf(from) === decadeOf(to) ? `${decadeOf(from)}s` : `${from}–${to}`;
}

function vintageLabel(from: number | null, to: number, thisYear: number): string {
  if (thisYear - to >= ANTIQUE_AGE) return 'Antique';
  if (from !== null && from >= Y2K.from && to <= Y2K.to) return 'Y2K';
  if (from === null || decadeOf(from) !== decadeOf(to)) return 'Retro';
  return to < 2000 ? `${decadeOf(to) % 100}s`.replace(/^[01]0?s$/, `${decadeOf(to)}s`) : `${decadeOf(to)}s`;
}

/** Vintage means at least 20 years old, so it needs a latest year. */
export function describeYears(years: Years | null, thisYear: number): Dating {
  if (!years) return { era: null, isVintage: false, vintageLabel: null };
  const { from, to } = years;
  const isVintage = to !== null && thisYear - to >= VINTAGE_AGE;
  return {
    era: eraText(years),
    isVintage,
    vintageLabel: isVintage ? vintageLabel(from, to, thisYear) : null,
  };
}
