import type { Output } from '../runtime.ts';

export interface DecodedText {
  text: string;
  confidence: number;
}

const BLANK = 0;
/** The network was trained mostly on Chinese and under-rates spaces, so a faint one counts. */
const SPACE_SCORE = 0.03;
const LATIN = /^[ -~À-ÿ©®°£€]$/;

/** Reads the recogniser's scores as Latin text. Leaving the other scripts out keeps them from standing in for letters. */
export class TextDecoder {
  private readonly characters: string[];
  private readonly latinClasses: number[];

  /** `dictionary` lists the characters of classes 1 and up; the last class is the space. */
  constructor(dictionary: string[]) {
    this.characters = ['', ...dictionary, ' '];
    this.latinClasses = this.characters.flatMap((character, index) => (LATIN.test(character) ? index : []));
  }

  decode({ values, dims }: Output): DecodedText {
    const classes = dims[2]!;
    const space = classes - 1;
    const scores: number[] = [];
    let text = '';
    let previous = BLANK;

    for (let step = 0; step < values.length; step += classes) {
      let best = BLANK;
      for (const index of this.latinClasses) if (values[step + index]! > values[step + best]!) best = index;
      if (best === BLANK && values[step + space]! > SPACE_SCORE) best = space;
      if (best !== previous) text += this.characters[best];
      if (best !== BLANK && best !== space) {
        scores.push(Math.max(values[step + best]!, best === previous ? scores.pop()! : 0));
      }
      previous = best;
    }
    const confidence = scores.reduce((sum, score) => sum + score / scores.length, 0);
    return { text: text.replace(/ +/g, ' ').trim(), confidence };
  }
}
