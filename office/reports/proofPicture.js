/** What a proof says, and the same as one picture, which any phone can send and open. */
import { businessTimeZone, dateAndTime, fullDate } from '../dates.js';
import { photoUrl } from '../stops/photos.js';

/** @import { Proof, ProofPhoto } from '../../server/forms/reports.js' */

const [WIDTH, MARGIN, GAP] = [1600, 60, 40];
const PHOTO_WIDTH = (WIDTH - 2 * MARGIN - GAP) / 2;
const PHOTO_HEIGHT = (PHOTO_WIDTH * 3) / 4;
const [INK, GROUND] = ['#0b1f4b', '#eaeff7'];

/** @param {string} date */
export const zoneOn = (date) =>
  new Intl.DateTimeFormat('en-US', { timeZone: businessTimeZone(), timeZoneName: 'long' })
    .formatToParts(new Date(`${date}T12:00Z`))
    .find(({ type }) => type === 'timeZoneName')?.value;

/** @param {Proof} proof */
export const statusOf = ({ status }) =>
  ({
    completed: '',
    skipped: 'This visit was skipped.',
    scheduled: 'This visit has not been completed.',
  })[status];

/** @param {Proof} proof */
export const factsOf = ({ date, services, extraWork, completedAt, enteredByOffice, crewName }) =>
  [
    ['Visit', fullDate(date)],
    ['Services', services.join(', ')],
    ['Extra work', extraWork.join(', ')],
    [
      'Completed',
      enteredByOffice ? 'Entered by the office' : completedAt && dateAndTime(completedAt),
    ],
    ['Crew', crewName],
  ].filter(([, value]) => value);

/** @param {ProofPhoto} photo */
async function withImage(photo) {
  const image = Object.assign(new Image(), { src: photoUrl(photo) });
  await image
    .decode()
    .catch(() =>
      Promise.reject(new Error('A photo did not arrive. Reload the page, and try again.')),
    );
  return { ...photo, image };
}

/**
 * @param {CanvasRenderingContext2D} pen
 * @param {Proof} proof
 * @param {Awaited<ReturnType<typeof withImage>>[]} photos
 * @returns {number} The height that it took.
 */
function draw(pen, proof, photos) {
  /** @type {(text: string, size: number, x: number, top: number) => number} */
  function write(text, size, x, top) {
    Object.assign(pen, {
      font: `${size > 36 ? 800 : 500} ${size}px system-ui`,
      fillStyle: INK,
      textBaseline: 'top',
    });
    const room = WIDTH - MARGIN - x;
    const lines = [''];
    for (const word of text.split(/\s+/)) {
      const longer = `${lines.at(-1)} ${word}`.trim();
      if (pen.measureText(longer).width <= room) lines[lines.length - 1] = longer;
      else lines.push(word);
    }
    lines.forEach((line, n) => pen.fillText(line, x, top + n * size * 1.35, room));
    return top + lines.length * size * 1.35;
  }

  let y = write(
    [proof.businessName, 'Proof of visit'].filter(Boolean).join(' · '),
    40,
    MARGIN,
    MARGIN,
  );
  y = write(proof.customerName, 64, MARGIN, y + GAP);
  const lines = [
    proof.addressLine,
    statusOf(proof),
    ...factsOf(proof).map((fact) => fact.join(': ')),
  ];
  for (const line of lines.filter(Boolean)) y = write(line, 36, MARGIN, y);

  const bottoms = ['Before', 'After'].map((title, column) => {
    const x = MARGIN + column * (PHOTO_WIDTH + GAP);
    const own = photos.filter(({ phase }) => phase === title.toLowerCase());
    let top = write(title, 40, x, y + GAP);
    for (const { image, at } of own) {
      const scale = Math.min(PHOTO_WIDTH / image.width, PHOTO_HEIGHT / image.height);
      const [width, height] = [image.width * scale, image.height * scale];
      pen.fillStyle = GROUND;
      pen.fillRect(x, top, PHOTO_WIDTH, PHOTO_HEIGHT);
      pen.drawImage(
        image,
        x + (PHOTO_WIDTH - width) / 2,
        top + (PHOTO_HEIGHT - height) / 2,
        width,
        height,
      );
      top = write(dateAndTime(at), 28, x, top + PHOTO_HEIGHT + 8) + 12;
    }
    return own.length > 0 ? top : write('No photo.', 28, x, top);
  });
  return (
    write(`Times are in ${zoneOn(proof.date)}.`, 28, MARGIN, Math.max(...bottoms) + GAP) + MARGIN
  );
}

/** @param {Proof} proof */
export async function proofPicture(proof) {
  const photos = await Promise.all(
    proof.photos.filter(({ received }) => received !== 'record').map(withImage),
  );
  const canvas = new OffscreenCanvas(WIDTH, 1);
  const pen = /** @type {any} */ (canvas.getContext('2d'));
  // The first pass only measures.
  canvas.height = draw(pen, proof, photos);
  pen.fillStyle = '#fff';
  pen.fillRect(0, 0, WIDTH, canvas.height);
  draw(pen, proof, photos);
  const picture = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new File([picture], `proof-${proof.date}.jpg`, { type: picture.type });
}
