/** Lower case without accents, so that "Pokémon" and "POKEMON" compare equal. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}
