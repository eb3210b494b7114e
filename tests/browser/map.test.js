/** Today's map in Chromium, against the real server and a stand-in for Mapbox. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { signedInAs } from '../support/apiClient.js';
import { startServer } from '../support/business.js';
import { startMapbox } from '../support/mapbox.js';
import { until } from '../support/until.js';
import { inspector, LOOKS, optionsFor } from './support/look.js';
import { openOffice } from './support/office.js';
import { loadedWidth } from './support/pages.js';
import { openPhone } from './support/phone.js';

const ESTIMATE = /^(\d+ h )?\d+ min · [\d.]+ mi$/;

/** Made-up yards on a loop through town, in threes on one street. */
const loop = (count) =>
  Array.from({ length: count }, (_, n) => {
    const turn = (Math.floor(n / 3) / Math.ceil(count / 3)) * 2 * Math.PI;
    return {
      Customer: `Yard ${n + 1}`,
      Address: `${n + 1} Sample St`,
      City: 'Anytown',
      Latitude: (30.25 + Math.cos(turn) / 25 + (n % 3) / 300).toFixed(5),
      Longitude: (-97.75 + Math.sin(turn) / 20 + (n % 2) / 200).toFixed(5),
    };
  });
const UNPLACED = { Customer: 'Unplaced', Address: '9 Example Ave', City: 'Anytown' };

async function start(t, rows, { env, ...options } = {}) {
  const mapbox = await startMapbox(t);
  const server = await startServer(t, { rows, env: { ...mapbox.env, ...env } });
  const phone = await openPhone(t, server, 'lead', {
    ...options,
    locale: options.locale ?? 'en-US',
  });
  const { page, say } = phone;
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  const map = page.getByRole('group', { name: say('map.label') });
  return {
    ...phone,
    server,
    mapbox,
    fetched,
    map,
    pins: () => map.getByRole('button', { name: /^Stop \d/ }),
    seesStreets: () => page.getByRole('link', { name: '© Mapbox' }).waitFor(),
    back: () => phone.tap('Back'),
  };
}

/** The pins and straight lines show, and a pin opens its stop. */
async function showsSketch(phone, count) {
  await until(async () => (await phone.pins().count()) === count);
  const points = await phone.map.locator('svg > polyline').first().getAttribute('points');
  assert.equal(points.split(' ').length, count);
  await phone.pins().last().click();
  await phone.button('Navigate').waitFor();
  await phone.back();
}

describe('the map', { concurrency: 2 }, () => {
  test('36 stops take two requests, once, and only when the map is opened', async (t) => {
    const phone = await start(t, loop(36));
    const { requests } = phone.mapbox;
    await phone.page.reload();
    await phone.sees('Yard 1');
    assert.deepEqual(
      phone.fetched.filter((url) => /maplibre|api\/map/.test(url)),
      [],
    );

    await phone.choose('Map');
    await phone.seesStreets();
    await phone.sees(ESTIMATE);
    assert.ok(requests.tiles.length > 0);
    for (const pin of await phone.pins().all()) await pin.click({ trial: true });
    assert.equal(await phone.pins().count(), 36);

    await phone.tap('Stop 1, Yard 1, next stop');
    await phone.completeAnyway();
    if (await phone.button('Back').isVisible()) await phone.back();
    await phone.button('Stop 1, Yard 1, completed').waitFor();
    await phone.button('Stop 2, Yard 2, next stop').waitFor();
    await phone.choose('List');
    await phone.choose('Map');
    await phone.seesStreets();
    assert.equal(requests.directions.length, 2);

    await phone.page.reload();
    await phone.seesStreets();
  });

  test("Mapbox's logo is on the streets", async (t) => {
    const phone = await start(t, loop(6));
    await phone.choose('Map');
    const logo = phone.map.getByRole('img', { name: 'Mapbox' });
    assert.equal(await loadedWidth(logo), 88);

    const [inner, outer] = await Promise.all([logo.boundingBox(), phone.map.boundingBox()]);
    assert.ok(inner.x >= outer.x && inner.y + inner.height <= outer.y + outer.height);
  });

  test("the office's new order moves the pins and is estimated again", async (t) => {
    const phone = await start(t, loop(6));
    await phone.choose('Map');
    await phone.seesStreets();
    const [admin, lead] = await Promise.all(
      ['admin', 'lead'].map((who) => signedInAs(phone.server, who)),
    );
    const { today: date, route } = phone.server;
    const stopIds = route().map(({ id }) => id);
    const order = { crewId: lead.user.crewId, date, stopIds: stopIds.reverse() };
    await admin.request('PUT', '/office/order', order);
    await phone.button('Stop 1, Yard 6, next stop').waitFor();
    await phone.sees(ESTIMATE);
    await phone.seesStreets();
    assert.equal(phone.mapbox.requests.directions.length, 2);
  });

  const withoutWebGl = (page) =>
    page.addInitScript(() => {
      const { getContext } = HTMLCanvasElement.prototype;
      HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
        return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
      };
    });

  for (const [cause, { options, fault, offline }] of Object.entries({
    'no token': { options: { env: { MAPBOX_TOKEN: '' } } },
    'a wrong token': { options: { env: { MAPBOX_TOKEN: 'pk.wrong' } } },
    'no WebGL': { options: { beforeLoad: withoutWebGl } },
    'no signal': { offline: true },
    'a refusal': { fault: 429 },
    'a hang': { fault: 'hang' },
    NoRoute: { fault: { code: 'NoRoute', routes: [] } },
  })) {
    test(`with ${cause}, pins and straight lines show without a map library`, async (t) => {
      const phone = await start(t, loop(5), options);
      phone.mapbox.faults.directions = fault;
      await phone.sees('Yard 1');
      if (offline) await phone.setOffline(true);
      await phone.choose('Map');
      await showsSketch(phone, 5);
      await phone.sees('Estimate unavailable');
      assert.ok(!phone.fetched.some((url) => url.includes('maplibre')));
    });
  }

  test('Try again, or the return of signal, brings the estimate', async (t) => {
    const phone = await start(t, loop(5));
    phone.mapbox.faults.directions = 500;
    await phone.choose('Map');
    await phone.sees('Estimate unavailable');
    phone.mapbox.faults.directions = undefined;
    await phone.tap('Try again');
    await phone.seesStreets();

    await phone.choose('List');
    await phone.page.reload();
    await phone.sees('Yard 1');
    await phone.setOffline(true);
    await phone.choose('Map');
    await phone.sees('Estimate unavailable');
    await phone.setOffline(false);
    await phone.seesStreets();
  });

  for (const fault of [403, 'hang']) {
    test(`tiles that answer ${fault} leave the sketch and the estimate`, async (t) => {
      const phone = await start(t, loop(5));
      phone.mapbox.faults.tiles = fault;
      await phone.choose('Map');
      await phone.sees(/The streets didn't load/);
      await phone.sees(ESTIMATE);
      await showsSketch(phone, 5);
      phone.mapbox.faults.tiles = undefined;
      await phone.tap('Try again');
      await phone.seesStreets();
      assert.equal(phone.mapbox.requests.directions.length, 1);
    });
  }

  test('one stop, or two at one place, needs no directions, and each has its pin', async (t) => {
    const [yard] = loop(1);
    for (const rows of [[yard], [yard, { ...yard, Customer: 'Next door' }]]) {
      const phone = await start(t, rows);
      await phone.choose('Map');
      await phone.seesStreets();
      await phone.sees('One place, so no drive between stops');
      for (const pin of await phone.pins().all()) await pin.click({ trial: true });
      assert.equal(await phone.pins().count(), rows.length);
      assert.deepEqual(phone.mapbox.requests.directions, []);
    }
  });

  test('a stop without a position is listed and left out, until the office finds it', async (t) => {
    const lost = { Customer: 'Lost', Address: '1 Nowhere Rd' };
    const phone = await start(t, [...loop(2), UNPLACED, lost], { locale: 'en-CA' });
    await phone.choose('Map');
    await phone.sees(/^\d+ min · [\d.]+ km$/);
    await phone.sees(/Leaves out 2 stops that are not on the map/);
    await phone.row('Unplaced').waitFor();

    const office = await openOffice(t, phone.server);
    const { faults, requests } = phone.mapbox;
    await office.tap('Find positions');
    await office.sees(/This sends 2 addresses to Mapbox.*bills your account/);
    assert.deepEqual(requests.geocoding, []);
    faults.geocoding = 429;
    await office.tap('Send 2 addresses');
    await office.sees(/too many requests/);
    faults.geocoding = undefined;
    await office.tap('Send 2 addresses');
    await office.sees('Found 1 position. Mapbox was not sure of 1 address.');
    assert.equal(await office.button('Find positions').count(), 0);

    await phone.button('Stop 3, Unplaced, scheduled').waitFor();
    await phone.sees(/Leaves out 1 stop that is not on the map/);
  });
});

for (const [look, settings] of Object.entries(LOOKS)) {
  test(`every state of the map is accessible and unclipped at ${look}`, async (t) => {
    const phone = await start(t, [UNPLACED], optionsFor(settings));
    const { server, mapbox, say } = phone;
    const seesPin = (number, state) =>
      phone
        .button(
          say('map.pin', { number, name: `Yard ${number}`, state: say(`map.state.${state}`) }),
        )
        .waitFor();
    const { faults, inspect } = inspector(look, 48);
    async function inspectMap(state) {
      await inspect(phone, `map-${state}`);
      await phone.map.evaluate((map) => map.scrollIntoView({ block: 'center' }));
      await inspect(phone, `map-${state}-scrolled`);
    }
    async function showRoute(rows, fault) {
      Object.assign(mapbox.faults, { directions: undefined, tiles: undefined, ...fault });
      server.load(rows);
      await phone.page.reload();
    }

    await phone.choose(say('today.map'));
    await phone.sees(say('map.noPositions'));
    await inspect(phone, 'map-no-positions');

    await showRoute([...loop(12), UNPLACED]);
    const lead = await signedInAs(server, 'lead');
    await lead.send('complete', server.stop('Yard 1'));
    await lead.send('skip', server.stop('Yard 2'), { reason: 'weather', detail: '' });
    await seesPin(3, 'next');
    await phone.tap(say('action.gotIt'));
    await phone.seesStreets();
    await inspectMap('streets');

    await showRoute(loop(36));
    await seesPin(36, 'scheduled');
    await phone.tap(say('action.gotIt'));
    await phone.seesStreets();
    await inspectMap('36-streets');

    for (const [state, fault, key] of [
      ['estimating', { directions: 'hang' }, 'map.estimating'],
      ['unavailable', { directions: 500 }, 'map.unavailable'],
      ['no-road', { directions: { code: 'NoRoute' } }, 'map.noRoad'],
      ['no-streets', { tiles: 500 }, 'map.noStreets'],
    ]) {
      await showRoute(loop(36), fault);
      await phone.page.getByText(say(key)).waitFor();
      await inspectMap(state);
    }
    assert.deepEqual(faults, []);
  });
}
