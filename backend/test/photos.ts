/** Photos that the tests draw for themselves. */
import sharp from 'sharp';

const FONT = 'DejaVu Sans, Arial, Helvetica, sans-serif';

function toJpeg(width: number, height: number, body: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg({ quality: 90 }).toBuffer();
}

function text(words: string, x: number, y: number, size: number, fill = '#161616'): string {
  const escaped = words.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-family="${FONT}" font-weight="bold" font-size="${size}" fill="${fill}" text-anchor="middle">${escaped}</text>`;
}

/** A brown work jacket laid flat. */
export function drawGarment(color = '#9a6a35'): Promise<Buffer> {
  const seam = 'fill="none" stroke="#00000055" stroke-width="4"';
  const stitch = 'fill="none" stroke="#f0d9a8" stroke-width="2.5" stroke-dasharray="9 6"';
  const half = `
    <path d="M600 215 L490 190 L335 262 Q285 290 262 370 L140 880 L262 912 L372 520 L366 985 L600 1000 Z" fill="${color}"/>
    <path d="M600 215 L490 190 L335 262 Q285 290 262 370 L140 880 L262 912 L372 520 L366 985 L600 1000 Z" fill="url(#shade)"/>
    <path d="M335 262 Q392 380 372 520 M153 826 L277 858 M366 925 L600 938 M372 385 L600 395" ${seam}/>
    <path d="M347 258 Q404 380 384 520 M150 840 L273 872 M368 938 L600 951 M580 330 V995" ${stitch}/>
    <path d="M415 440 h130 v125 l-65 28 l-65 -28 Z M415 478 h130 M430 700 l52 140 l20 -8 l-52 -140 Z" ${seam}/>
    <circle cx="480" cy="461" r="9" fill="#d8b25a"/><circle cx="215" cy="872" r="9" fill="#d8b25a"/>
    <path d="M600 160 L505 165 L455 262 L545 345 L600 290 L528 190 L600 190 Z" fill="#42291a"/>
    <path d="M600 190 L528 190 L600 290 Z" fill="#25272b"/>`;
  return toJpeg(
    1200,
    1200,
    `<linearGradient id="shade"><stop stop-color="#0005"/><stop offset=".7" stop-color="#0000"/></linearGradient>
     <rect width="1200" height="1200" fill="#e9e5dd"/>${half}<g transform="matrix(-1 0 0 1 1200 0)">${half}</g>
     <path d="M600 290 V1000" stroke="#d8b25a" stroke-width="11" stroke-dasharray="5 3"/>`,
  );
}

/** A sewn-in label with a large name above lines of small print. */
export function drawTag(name: string, smallPrint = ['100% COTTON', 'MACHINE WASH WARM']): Promise<Buffer> {
  return toJpeg(
    1200,
    900,
    `<rect width="1200" height="900" fill="#7d5a33"/><rect x="150" y="150" width="900" height="600" fill="#f7f4ec"/>
     <rect x="170" y="170" width="860" height="560" fill="none" stroke="#b5ab94" stroke-width="3" stroke-dasharray="12 8"/>
     ${text(name, 600, 350, Math.min(120, 1050 / name.length))}
     ${smallPrint.map((line, index) => text(line, 600, 470 + 66 * index, 38)).join('')}`,
  );
}

const LEFT_BARS = '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(
  ' ',
);

/** A UPC-A barcode of 12 digits, with no number under it. */
export function drawBarcode(digits: string, slant = 0): Promise<Buffer> {
  const codes = [...digits].map((digit) => LEFT_BARS[Number(digit)]!);
  const right = codes
    .slice(6)
    .join('')
    .replace(/./g, (bit) => (bit === '1' ? '0' : '1'));
  const bars = [...`101${codes.slice(0, 6).join('')}01010${right}101`]
    .map((bit, index) => (bit === '1' ? `M${315 + 6 * index} 370 h6 v160 h-6 Z` : ''))
    .join('');
  return toJpeg(1200, 900, `<path d="${bars}" transform="rotate(${slant} 600 450)"/>`);
}

/** Nothing to identify. */
export function drawWall(): Promise<Buffer> {
  return toJpeg(
    1200,
    900,
    `<linearGradient id="light"><stop stop-color="#dcd8d0"/><stop offset="1" stop-color="#c4c0b8"/></linearGradient>
     <rect width="1200" height="900" fill="url(#light)"/>`,
  );
}
