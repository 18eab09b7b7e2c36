function hasCheckDigit(digits: string): boolean {
  return (
    [...digits].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1), 0) % 10 ===
    0
  );
}

/** US listings quote the 12-digit UPC, which readers return padded to an EAN-13. */
export function toListedForm(digits: string): string {
  return digits.replace(/^0(?=\d{12}$)/, '');
}

/**
 * The number printed under a barcode whose bars could not be read. One in ten of any long number passes
 * the check digit, so it counts only as an ISBN or when it is spaced or labelled as a barcode's is.
 */
export function findPrintedBarcode(lines: string[]): string | null {
  const printed = lines.flatMap(
    (line) =>
      /(?<![\d-])97[89](?:[ -]?\d){10}(?!\d)|^\d \d{5} \d{5} \d$|^\d \d{6} \d{6}$|(?<=(?:UPC|EAN)\W*)\d{12,13}(?!\d)/i
        .exec(line)?.[0]
        .replace(/\D/g, '') ?? [],
  );
  return printed.filter(hasCheckDigit).map(toListedForm)[0] ?? null;
}
