// Draws the app's icons and splash image. Run from the repository root: npx tsx frontend/assets/draw.mjs
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { colors } from '../constants/theme.ts';

const SIZE = 1024;

/** A price tag with a tick cut out of it, inside a viewfinder's corners. */
function drawing({ scale, ground = 'none', corner = 0, tag = colors.gold, frame = colors.surface }) {
  const corners = [0, 90, 180, 270].map(
    (turn) => `<path transform="rotate(${turn})" d="M-330 -190v-70a70 70 0 0 1 70 -70h70"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 ${SIZE} ${SIZE}" width="${SIZE}" height="${SIZE}">
    <rect x="-512" y="-512" width="${SIZE}" height="${SIZE}" rx="${corner}" fill="${ground}"/>
    <mask id="tag">
      <g transform="rotate(-45)">
        <path d="M-62 -228h124l84 104v316h-292v-316z" fill="#fff" stroke="#fff" stroke-width="48" stroke-linejoin="round"/>
        <circle cy="-158" r="32"/>
      </g>
      <path d="M-52 44l58 58l112 -122" fill="none" stroke="#000" stroke-width="44" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g transform="scale(${scale})">
      <g fill="none" stroke="${frame}" stroke-width="36" stroke-linecap="round">${corners.join('')}</g>
      <rect x="-300" y="-300" width="600" height="600" fill="${tag}" mask="url(#tag)"/>
    </g>
  </svg>`;
}

// Android masks an adaptive icon to a circle of about 60% of the width.
const IMAGES = {
  icon: { scale: 1, ground: colors.primary },
  'adaptive-icon': { scale: 0.66 },
  'monochrome-icon': { scale: 0.66, tag: colors.surface },
  splash: { scale: 1 },
  favicon: { scale: 1.2, ground: colors.primary, corner: 220, size: 64 },
};

for (const [name, look] of Object.entries(IMAGES)) {
  const image = sharp(Buffer.from(drawing(look))).resize(look.size ?? SIZE);
  // The App Store refuses an icon with an alpha channel.
  if (name === 'icon') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
