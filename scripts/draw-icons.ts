// Draws the app's icons from its mark: npx node scripts/draw-icons.ts
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { BRAND, MARK } from '../apps/app/src/ui/mark.ts';

/** `share` is how much of the square the mark fills. */
function icon(share: number, ground: string, radius = 0): string {
  const { side } = MARK;
  const inset = (side * (1 - share)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${side} ${side}">
  <title>Bokfört</title>
  <rect width="${side}" height="${side}" rx="${radius}" fill="${ground}"/>
  <g transform="translate(${inset.toFixed(2)} ${inset.toFixed(2)}) scale(${share})">
    <path d="${MARK.receipt}" fill="${BRAND.yellow}"/>
    <path d="${MARK.tick}" fill="none" stroke="${BRAND.ink}" stroke-width="${MARK.tickWidth}"/>
  </g>
</svg>
`;
}

await writeFile('apps/app/public/icon.svg', icon(0.8, BRAND.cobalt, 8));
// Apple refuses an icon with an alpha channel, and Android may cut away all but the middle of its own.
await sharp(Buffer.from(icon(0.66, BRAND.cobalt)))
  .removeAlpha()
  .toFile('apps/app/assets/icon.png');
await sharp(Buffer.from(icon(0.48, 'none'))).toFile('apps/app/assets/adaptive-icon.png');
