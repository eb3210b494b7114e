/** The language, and Today's list or map: chosen on the phone, and remembered there. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { english } from '../../server/forms/english.js';
import { startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { wordsIn } from '../support/words.js';
import { linesOf } from './support/pages.js';
import { openPhone } from './support/phone.js';

const pageLanguage = ({ page }) => page.locator('html').getAttribute('lang');

test("a Spanish phone works a stop in Spanish; typed words and the office's reason stay", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, null, { locale: 'es-MX' });
  await phone.signIn('lead', 'no es');
  await phone.sees(phone.say('problems.wrongPassword'));
  assert.notEqual(phone.say('problems.wrongPassword'), english('problems.wrongPassword'));
  await phone.signIn('lead');

  await phone.sees(/^(Lunes|Martes|Miércoles|Jueves|Viernes|Sábado|Domingo) \d+ de [a-z]+$/);
  assert.equal(await pageLanguage(phone), 'es');
  await phone.row('Alder Court').waitFor();
  assert.deepEqual(await linesOf(phone.row('Alder Court')), [
    '1 | SIGUIENTE PARADA | Alder Court | Pendiente | 12 Sample St | 0 antes · 0 después | 7:00 a.m. – 8:30 a.m. · Mow, Edge',
  ]);
  await phone.openStop('Alder Court');
  await phone.skip('Portón cerrado', 'Candado nuevo {{name}} $t(offline)');

  await phone.sees('Portón cerrado: Candado nuevo {{name}} $t(offline)');
  await until(() => server.stop('Alder Court').status === 'skipped');
  assert.equal(
    server.stop('Alder Court').skipReason,
    'Gate locked: Candado nuevo {{name}} $t(offline)',
  );
});

test('a name that looks like a blank or a key stays as typed in a message', async (t) => {
  const Customer = 'A&B <i>{{name}}</i> $t(offline)';
  const phone = await openPhone(t, await startServer(t, { rows: [{ Customer }] }), 'member');
  await phone.tap('Next stop');

  await phone.completeAnyway();

  await phone.sees(`Completed ${Customer}`);
});

test("the switches on Sign-in and Account beat the phone's language, and are remembered", async (t) => {
  const phone = await openPhone(t, await startServer(t), null, { locale: 'fr-FR' });
  await phone.signIn('lead', 'not the password');
  await phone.sees('Email or password is wrong');

  await phone.choose('Español');
  await phone.sees('Contraseña');
  assert.equal(await phone.text('Email or password is wrong').count(), 0);
  await phone.choose('English');
  await phone.signIn('lead');
  await phone.openTab('Account');
  await phone.choose('Español');
  await phone.sees('Jefe de cuadrilla');
  await phone.openTab('Hoy');
  await phone.row('Alder Court').getByText('Pendiente').waitFor();

  await phone.page.reload();
  await phone.sees('0 de 3 hechas');
  await phone.openTab('Cuenta');
  await phone.tap('Cerrar sesión');
  await phone.sees('Contraseña');
  assert.equal(await pageLanguage(phone), 'es');
});

test('the chosen language holds in a second tab, and when the storage cannot be opened', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, null);
  const enEspanol = wordsIn('es');
  await phone.choose('Español');

  const second = await phone.page.context().newPage();
  await second.goto(server.origin);
  await second.getByText(enEspanol('install.otherTab')).waitFor();
  await second.close();
  await phone.page.addInitScript(() => delete IDBObjectStore.prototype.get);
  await phone.page.reload();

  await phone.sees(enEspanol('opening.failed'));
  await phone.sees(enEspanol('opening.advice'));
  assert.equal(await phone.page.getByText(/is not a function/).count(), 0);
});

test('Today remembers List or Map', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  const map = phone.page.getByRole('group', { name: english('map.label') });
  await phone.row('Alder Court').waitFor();

  await phone.choose('Map');
  await map.waitFor();
  await phone.page.reload();
  await map.waitFor();
  await phone.choose('List');
  await phone.row('Alder Court').waitFor();
  await phone.page.reload();

  await phone.row('Alder Court').waitFor();
  assert.equal(await map.count(), 0);
});
