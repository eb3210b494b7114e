/** A crew's taps. None is awaited, so they overlap with each other and with every fault. */

export function tapSteps({ clock }, story, { picture }) {
  const { ledger, issuedIds } = story;

  /** `expected` describes the tap, or each of the operations that one tap may make. */
  function tap(phone, stop, expected, action) {
    const common = {
      phone,
      userId: phone.shown.user.id,
      stopId: stop?.id,
      // The proof names the crew on whose route the phone was shown the stop.
      seen: stop && { ...stop, crewId: stop.proof.split('.')[1] },
      tappedAt: clock.now(),
      timing: phone.trueClock.noteTap(),
    };
    const issuedBefore = issuedIds.length;
    const saving = action(phone.crew);
    const entries = issuedIds
      .slice(issuedBefore)
      .map((id, n) => ({ ...common, ...[expected].flat()[n], id }));
    for (const entry of entries) ledger.set(entry.id, entry);
    saving.then(
      (id) => {
        // Hours pass over anyone for whom they change nothing.
        for (const one of entries) one.confirmed = one.id === id || one.isSaved;
      },
      () => entries.forEach((one) => (one.rejected = true)),
    );
    return entries[0];
  }

  const onStop =
    (step, isFit = () => true) =>
    (fields) => {
      const { shown } = fields.phone;
      if (!shown) return;
      const offRoute = [...shown.goneStops.values(), ...shown.unfinished].filter(isFit);
      const todays = shown.stopsByDate.get(shown.today)?.filter(isFit) ?? [];
      const stops = fields.isOffRoute && offRoute.length > 0 ? offRoute : todays;
      if (stops.length > 0) return step({ ...fields, stop: stops[fields.stop % stops.length] });
    };
  const has = (list) => (stop) => stop[list].length > 0;
  const complete = ({ phone, stop }) =>
    tap(phone, stop, { type: 'complete' }, (crew) => crew.complete(stop.id));

  /** A tap that amends the last item of one of a stop's lists. */
  const amend = (list, type, action) =>
    onStop(({ phone, stop, phase }) => {
      const target = stop[list].at(-1).id;
      tap(phone, stop, { type, target, phase }, (crew) => crew[action](stop.id, target, phase));
    }, has(list));

  return {
    complete: onStop(complete),
    completeThenUndo: onStop(async ({ phone, stop, afterMs }) => {
      const { crew } = phone;
      const completion = complete({ phone, stop });
      await clock.pass(afterMs);
      if (!completion.confirmed || phone.crew !== crew) return;
      const undo = { type: 'undo', target: completion.id };
      tap(phone, stop, undo, () => crew.undo(stop.id, completion.id));
    }),
    skip: onStop(({ phone, stop }) => {
      const form = { reason: 'other', detail: `Reason ${ledger.size}` };
      tap(phone, stop, { type: 'skip', ...form }, (crew) => crew.skip(stop.id, form));
    }),
    unskip: onStop(
      ({ phone, stop }) => tap(phone, stop, { type: 'unskip' }, (crew) => crew.unskip(stop.id)),
      ({ status }) => status === 'skipped',
    ),
    note: onStop(({ phone, stop, pinned }) => {
      const text = `Note ${ledger.size} <b>é🌱</b>`;
      const note = { type: 'note', text, pinned };
      tap(phone, stop, note, (crew) => crew.addNote(stop.id, text, { pinned }));
    }),
    unpin: amend('pinnedNotes', 'unpin', 'unpinNote'),
    extra: onStop(({ phone, stop }) => {
      const service = `Extra ${ledger.size}`;
      tap(phone, stop, { type: 'extra', service }, (crew) => crew.addExtra(stop.id, { service }));
    }),
    removeExtra: amend('extraWork', 'removeExtra', 'removeExtra'),
    photo: onStop(({ phone, stop, phase }) => {
      // Bytes after a JPEG's end leave it valid, and make each photo its own.
      const bytes = Buffer.concat([picture, Buffer.from(`${ledger.size}`)]);
      const photo = { type: 'photo', phase, bytes };
      tap(phone, stop, photo, (crew) => crew.addPhoto(stop.id, phase, bytes));
    }),
    removePhoto: amend('photos', 'removePhoto', 'removePhoto'),
    setPhase: amend('photos', 'setPhase', 'setPhotoPhase'),
    hours({ phone, event, forCrew }) {
      if (!phone.shown) return;
      const { user, people } = phone.shown;
      const personIds = forCrew ? people.map(({ id }) => id) : [user.id];
      const taps = personIds.map((personId) => ({ type: 'hours', personId, event }));
      tap(phone, null, taps, (crew) => crew.recordHours(event, personIds));
    },
    requestDeletion: ({ phone }) =>
      phone.crew && tap(phone, null, { type: 'deletionRequest' }, (crew) => crew.requestDeletion()),
  };
}

/**
 * Notes which taps have reached the phone's disk. Those must arrive, also where the app was killed
 * before it could confirm them.
 */
export function followSaves(phone, story) {
  const { ledger } = story;
  phone.onSave = (key, value) => {
    if (!key.startsWith('outbox/')) return;
    const { operation, unmeasured } = JSON.parse(value);
    const { id, type, skipId, stopId } = operation;
    if (type === 'unskip' && !ledger.has(id)) {
      // One tap takes back every skip that stands, each with an operation of its own.
      const first = [...ledger.values()].findLast(
        (tap) => tap.type === type && tap.phone === phone && tap.stopId === stopId && tap.isSaved,
      );
      ledger.set(id, { ...first, id, target: skipId });
    }
    const tap = ledger.get(id);
    if (!tap) return;
    if (!tap.isSaved && type === 'complete') {
      // A read may come between a tap and its turn to be saved.
      const { goneStops, stopsById } = phone.shown ?? {};
      tap.servicesAtSave = (goneStops?.get(stopId) ?? stopsById?.get(stopId))?.services;
    }
    tap.isSaved = true;
    tap.target ??= skipId;
    if (unmeasured === null) tap.timing.settle();
  };
}
