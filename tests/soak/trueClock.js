/** Follows, apart from the app, whether a phone can know its clock's error. */

const QUICK_MS = 200;

/**
 * It can once a quick read has measured it, and still can after seeing the clock go back. A jump
 * forward looks like sleep, and a sleep or a restart can hide a jump.
 */
export function followClock(world, phone) {
  let knowledge = 'measured';
  let disturbedAt = -Infinity;
  let wasEverWrong = false;
  let settings = 0;

  function disturb(next) {
    knowledge = next;
    disturbedAt = world.clock.now();
  }

  phone.onReply = ({ url, sentAt }, { body }) => {
    const isQuick = sentAt > disturbedAt && world.clock.now() - sentAt <= QUICK_MS;
    if (isQuick && url.includes('hold=false') && body.includes('repliedAt')) knowledge = 'measured';
  };

  return {
    /** Call it at a tap. After a sleep or a restart, a later setting may have come before it. */
    knowsTap() {
      const [knowledgeThen, settingsThen] = [knowledge, settings];
      return () =>
        knowledgeThen === 'assumed' ? settings === settingsThen : knowledgeThen !== 'unknown';
    },
    isSteadySince: (time) => disturbedAt < time,
    wasEverWrong: () => wasEverWrong,

    set(errorMs) {
      if (errorMs === phone.clockErrorMs) return;
      const isSeen = errorMs < phone.clockErrorMs && phone.phase !== 'killed' && !phone.isSuspended;
      disturb(isSeen && ['measured', 'setBack'].includes(knowledge) ? 'setBack' : 'unknown');
      phone.clockErrorMs = errorMs;
      wasEverWrong = true;
      settings += 1;
    },
    sleep: () => disturb(['measured', 'assumed'].includes(knowledge) ? 'assumed' : 'unknown'),
    // What it had learnt may not have been saved.
    restart: () => disturb(wasEverWrong ? 'unknown' : 'assumed'),
  };
}
