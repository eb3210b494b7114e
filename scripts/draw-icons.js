// Draws the app's icons and launch mark into ios/, android/ and public/.
// Run it after changing the drawing.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#0B1F4B';
const WHITE = '#FFFFFF';
const ORANGE = '#FF9A2E';

// A day's line, ending at the next stop. It fits the middle 66 of 108 units, which Android never crops.
const markIn = (ink) => `
  <mask id="holes" maskUnits="userSpaceOnUse" x="0" y="0" width="108" height="108">
    <rect width="108" height="108" fill="white" />
    <circle cx="37" cy="70" r="3" />
    <circle cx="54" cy="54" r="3" />
    <circle cx="70" cy="38" r="4" />
  </mask>
  <g mask="url(#holes)" fill="${ink}">
    <path d="M37 70h8a9 9 0 0 0 9-9V47a9 9 0 0 1 9-9h7" fill="none" stroke="${ink}" stroke-width="6.5" />
    <circle cx="37" cy="70" r="7" />
    <circle cx="54" cy="54" r="7" />
    <circle cx="70" cy="38" r="9.5" fill="${ORANGE}" />
  </g>`;
const mark = markIn(WHITE);

const WHOLE = '0 0 108 108';
const VISIBLE = '18 18 72 72';
const disc = (ground) => `<circle cx="54" cy="54" r="35" fill="${ground}" />`;

const draw = (pixels, viewBox, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">${shapes}</svg>`,
    ),
  );

const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const assets = inProject('ios/LawnCareCrew/Images.xcassets');
// The App Store refuses an icon with an alpha channel.
await draw(1024, VISIBLE, mark)
  .flatten({ background: NAVY })
  .toFile(`${assets}/AppIcon.appiconset/icon.png`);
for (const scale of [2, 3]) {
  await draw(200 * scale, WHOLE, mark).toFile(`${assets}/LaunchMark.imageset/mark@${scale}x.png`);
}

const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
for (const [density, scale] of Object.entries(densities)) {
  const folder = inProject(`android/app/src/main/res/mipmap-${density}`);
  await draw(48 * scale, VISIBLE, disc(NAVY) + mark).toFile(`${folder}/ic_launcher.png`);
  await draw(108 * scale, WHOLE, mark).toFile(`${folder}/ic_launcher_foreground.png`);
}

// An owner may install both, so the office has the app's colours the other way round.
for (const [path, ground, shapes] of [
  ['public/icons', NAVY, mark],
  ['public/icons/office', WHITE, markIn(NAVY)],
]) {
  const folder = inProject(path);
  for (const pixels of [192, 512]) {
    await draw(pixels, VISIBLE, disc(ground) + shapes).toFile(`${folder}/any-${pixels}.png`);
  }
  // A launcher may crop a maskable icon to a circle of 80% of its width.
  await draw(512, '12 12 84 84', shapes)
    .flatten({ background: ground })
    .toFile(`${folder}/maskable-512.png`);
  await draw(180, VISIBLE, shapes)
    .flatten({ background: ground })
    .toFile(`${folder}/apple-180.png`);
}
