/** A crew's taps. None is awaited, so they overlap with each other and with every fault. */

export function tapSteps({ clock }, { ledger }, picture) {
  function tap(phone, stop, expected, action) {
    const { user } = phone.shown;
    phone.lastId = null;
    const saving = action(phone.crew);
    const id = phone.lastId;
    const entry = {
      ...expected,
      id,
      phone,
      userId: user.id,
      stopId: stop?.id,
      seen: stop && { placement: stop.placement, date: stop.date, crewId: user.crewId },
      tappedAt: clock.now(),
      isTimeKnown: phone.trueClock.knowsTap(),
    };
    if (id) ledger.set(id, entry);
    saving.then(
      () => (entry.confirmed = true),
      () => (entry.rejected = true),
    );
    return entry;
  }

  /** `isFit` picks among today's stops. */
  const onStop =
    (step, isFit = () => true) =>
    (fields) => {
      const { shown } = fields.phone;
      const stops = shown?.stopsByDate.get(shown.today)?.filter(isFit) ?? [];
      if (stops.length > 0) return step({ ...fields, stop: stops[fields.stop % stops.length] });
    };
  const hasPhoto = ({ photos }) => photos.length > 0;
  const complete = ({ phone, stop }) =>
    tap(phone, stop, { type: 'complete' }, (crew) => crew.complete(stop.id));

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
    note: onStop(({ phone, stop }) => {
      const text = `Note ${ledger.size} <b>é🌱</b>`;
      tap(phone, stop, { type: 'note', text }, (crew) => crew.addNote(stop.id, text));
    }),
    photo: onStop(({ phone, stop, phase }) => {
      // Bytes after a JPEG's end leave it valid, and make each photo its own.
      const bytes = Buffer.concat([picture, Buffer.from(`${ledger.size}`)]);
      const photo = { type: 'photo', phase, bytes };
      tap(phone, stop, photo, (crew) => crew.addPhoto(stop.id, phase, bytes));
    }),
    removePhoto: onStop(({ phone, stop }) => {
      const target = stop.photos.at(-1).id;
      tap(phone, stop, { type: 'removePhoto', target }, (crew) =>
        crew.removePhoto(stop.id, target),
      );
    }, hasPhoto),
    setPhase: onStop(({ phone, stop, phase }) => {
      const target = stop.photos.at(-1).id;
      const switched = { type: 'setPhase', target, phase };
      tap(phone, stop, switched, (crew) => crew.setPhotoPhase(stop.id, target, phase));
    }, hasPhoto),
    requestDeletion: ({ phone }) =>
      phone.crew && tap(phone, null, { type: 'deletionRequest' }, (crew) => crew.requestDeletion()),
  };
}
