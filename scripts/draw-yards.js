/** Draws the demo's made-up yards, before and after mowing. Run it again after changing a drawing. */
import sharp from 'sharp';

const nth = (choices, n) => choices[n % choices.length];

const WALLS = ['#e8dcc4', '#b5533c', '#cfe0ea', '#f4f1e8', '#9aa98f'];

const times = (count, draw) => Array.from({ length: count }, (_, n) => draw(n)).join('');

const LONG_GRASS =
  '<rect y="330" width="960" height="390" fill="#6f8a36"/>' +
  times(700, (n) => {
    const [x, y] = [(n * 173) % 960, 345 + ((n * 97) % 380)];
    const height = (y - 280) / 9 + (n % 7) * 2;
    const blade = `<path d="M${x} ${y}q${(n % 5) - 2} -${height / 2} ${(n % 13) - 6} -${height}" fill="none" stroke-width="3" stroke="${nth(['#4e6b24', '#8aa245', '#a7ad55'], n)}"/>`;
    return n % 41 ? blade : `${blade}<circle cx="${x}" cy="${y - height}" r="6" fill="#f5d327"/>`;
  });

const STRIPES = times(16, (n) => {
  const [far, near] = [n * 60, n * 150 - 720];
  return `<path d="M${far} 330h60L${near + 150} 720h-150z" fill="${nth(['#3f9142', '#58ab52'], n)}"/>`;
});

const drawing = (yard, lawn) => `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
  <rect width="960" height="330" fill="#bfe3f7"/>
  ${times(32, (n) => `<rect x="${n * 30}" y="262" width="22" height="70" fill="#d9c7a5"/>`)}
  ${lawn}
  <g transform="translate(${yard * 50 - 60})">
    <rect x="790" y="200" width="26" height="140" fill="#6b4a2b"/><circle cx="803" cy="160" r="92" fill="#2f6b33"/>
    <rect x="190" y="170" width="420" height="165" fill="${WALLS[yard]}"/><path d="M160 172L400 50L640 172z" fill="#4a4442"/>
    <rect x="372" y="230" width="58" height="105" fill="#27405e"/>
    ${times(2, (n) => `<rect x="${232 + n * 250}" y="215" width="86" height="66" fill="#7fb2d4" stroke="#fff" stroke-width="7"/>`)}
    <path d="M372 335h58L470 720H300z" fill="#cfcac0"/>
  </g></svg>`;

for (const yard of WALLS.keys()) {
  for (const [phase, lawn] of Object.entries({ before: LONG_GRASS, after: STRIPES })) {
    await sharp(Buffer.from(drawing(yard, lawn)))
      .jpeg({ quality: 60 })
      .toFile(`server/commands/demo/pictures/${yard}-${phase}.jpg`);
  }
}
