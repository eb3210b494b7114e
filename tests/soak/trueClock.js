/** Follows, apart from the app, how well a phone can know its clock's error. */
import { SLOWEST_MS } from '../simulation/radio.js';

const QUICK_MS = 200;
/** A quick round trip measures a clock to within this. */
const MEASURED_MS = 100;
/** The slowest one does to within this. */
const ROUGH_MS = SLOWEST_MS + 1_000;

/**
 * A phone knows the error once a quick read has measured it, and still does after seeing the clock
 * go back. A jump forward looks like sleep, and a sleep or a restart can hide a jump.
 */
export function followClock(world, phone) {
  let knowledge = 'measured';
  let disturbedAt = -Infinity;
  let disturbances = 0;
  let settings = 0;

  function disturb(next) {
    knowledge = next;
    disturbances += 1;
    disturbedAt = world.clock.now();
  }

  phone.onReply = ({ url, sentAt }, { body }) => {
    const isQuick = sentAt > disturbedAt && world.clock.now() - sentAt <= QUICK_MS;
    if (isQuick && url.includes('hold=false') && body.includes('repliedAt')) knowledge = 'measured';
  };

  return {
    /** Call it at a tap, and `settle` once the phone has made the tap's time final. */
    noteTap() {
      const [known, settingsThen, disturbancesThen] = [knowledge, settings, disturbances];
      const wasRight = phone.clockErrorMs === 0;
      let settledMs;
      function toleranceMs() {
        // After a sleep or a restart, nobody can tell that a later setting came after the tap.
        const isUnset = settings === settingsThen;
        if (known === 'assumed' ? isUnset : known !== 'unknown') return MEASURED_MS;
        // The sending measures a clock that has run steadily since, or that is simply right.
        return disturbances === disturbancesThen || (wasRight && isUnset) ? ROUGH_MS : Infinity;
      }
      return {
        settle: () => (settledMs ??= toleranceMs()),
        toleranceMs: () => settledMs ?? toleranceMs(),
      };
    },

    set(errorMs) {
      if (errorMs === phone.clockErrorMs) return;
      const isSeen = errorMs < phone.clockErrorMs && phone.phase !== 'killed' && !phone.isSuspended;
      disturb(isSeen && ['measured', 'setBack'].includes(knowledge) ? 'setBack' : 'unknown');
      phone.clockErrorMs = errorMs;
      settings += 1;
    },
    sleep: () => disturb(['measured', 'assumed'].includes(knowledge) ? 'assumed' : 'unknown'),
    /** What it had learnt may not have been saved. */
    restart() {
      const savedMs = Number(phone.storage.get('clock/errorMs') ?? 0);
      disturb(Math.abs(savedMs - phone.clockErrorMs) < MEASURED_MS ? 'assumed' : 'unknown');
    },
  };
}
