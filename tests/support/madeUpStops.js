/** Made-up stops around a made-up shop, the same for the same seed. */
export const SHOP = { lat: 39.8, lng: -89.65 };

export function seeded(seed) {
  let state = seed * 7919 + 1;
  return () => (state = (state * 16807) % 2147483647) / 2147483647;
}

export const timeOf = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);

/** Customers gather in neighbourhoods, across a town some 15 miles wide. */
export function madeUpStops(count, random) {
  const near = ({ lat, lng }, degrees) => ({
    lat: lat + (random() - 0.5) * degrees,
    lng: lng + (random() - 0.5) * degrees,
  });
  const centres = Array.from({ length: Math.ceil(count / 4) }, () => near(SHOP, 0.22));
  return Array.from({ length: count }, (_, id) => ({
    id,
    ...near(centres[Math.floor(random() * centres.length)], 0.04),
    estMinutes: 15,
  }));
}

/** Four weeks of stops, of which some shares are weekly and fortnightly, and the rest four-weekly. */
export function fourWeeksOf(stops, { weekly, fortnightly }, random) {
  const weeks = [[], [], [], []];
  for (const stop of stops) {
    const draw = random();
    const every = draw < weekly ? 1 : draw < weekly + fortnightly ? 2 : 4;
    for (let week = Math.floor(random() * every); week < 4; week += every) weeks[week].push(stop);
  }
  return weeks;
}
