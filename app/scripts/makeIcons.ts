// Draws the app's icon, and the bare mark for Android and the splash screen.
import { join } from 'node:path';
import sharp from 'sharp';

// A car under a garage roof, inside the middle 60% that every launcher's mask keeps.
const MARK = `
  <g fill="none" stroke="white" stroke-width="38" stroke-linecap="round" stroke-linejoin="round">
    <path d="M272 418 512 274l240 144"/>
    <path d="m386 548 30-76q9-22 34-22h124q25 0 34 22l30 76"/>
    <rect x="344" y="548" width="336" height="134" rx="36"/>
    <path d="M392 690v38m240-38v38M416 615h8m176 0h8"/>
  </g>`;

const draw = (name: string, content: string): Promise<unknown> =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`))
    .png({ palette: true })
    .toFile(join(import.meta.dirname, '../assets', name));

await draw('mark.png', MARK);
await draw(
  'icon.png',
  `<rect width="1024" height="1024" fill="#00607A"/><g transform="translate(-179 -166) scale(1.35)">${MARK}</g>`,
);
