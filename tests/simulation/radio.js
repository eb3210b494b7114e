/** A phone's link to the real server, in virtual time, with what goes wrong on real ones. */

const ONE_WAY_MS = 50;
export const SLOWEST_MS = 45_000;

const LOGIN_PAGE = { status: 200, body: '<!doctype html><title>Café Wi-Fi</title>' };
const BAD_GATEWAY = { status: 502, body: '<h1>Bad Gateway</h1>' };
const ours = (status, code = 'test') => ({
  status,
  body: JSON.stringify({ error: { code, message: `Answered ${status}` } }),
});
const RESET = 'reset';
const SILENCE = 'silence';

/** How often each fate delivers a request, how late, and what comes back in place of the reply. */
export const FATES = {
  fine: { deliveries: 1 },
  requestLost: { deliveries: 0, instead: RESET },
  replyLost: { deliveries: 1, instead: RESET },
  requestStalls: { deliveries: 0, instead: SILENCE },
  replyStalls: { deliveries: 1, instead: SILENCE },
  loginPage: { deliveries: 0, instead: LOGIN_PAGE },
  jsonLoginPage: { deliveries: 0, instead: { status: 200, body: '{"results":[],"ok":true}' } },
  proxyAsksPassword: { deliveries: 0, instead: { status: 401, body: 'Unauthorized' } },
  serverError: { deliveries: 0, instead: ours(503) },
  errorAfterCommit: { deliveries: 1, instead: BAD_GATEWAY },
  resentBySystem: { deliveries: 2 },
  arrivesAfterTimeout: { deliveries: 1, lateMs: SLOWEST_MS - ONE_WAY_MS },
  slowRequest: { deliveries: 1, lateMs: 6_000 },
  slowReply: { deliveries: 1, replyLateMs: 12_000 },
};

export const PROXY_REFUSES_SIZE = {
  deliveries: 0,
  instead: { status: 413, body: '<h1>Too Large</h1>' },
};

export const answering = (status, code) => ({ deliveries: 0, instead: ours(status, code) });

export function createRadio(world) {
  const { clock } = world;
  const radio = {
    /** The fate of every request that no rule claims. */
    fate: FATES.fine,
    rules: [],
    /** Every request that left the phone. */
    log: [],
    /** When the last of the requests so far will have reached the server. */
    allArrivedAt: 0,
    sent: (path) => radio.log.filter((request) => request.url.startsWith(`/api${path}`)),

    /** Gives the next `times` requests to a path this fate. */
    fail: (path, fate, times = Infinity) => radio.rules.push({ path, fate, times }),

    heal() {
      radio.fate = FATES.fine;
      radio.rules = [];
    },

    exchange({ signal, onProgress, ...request }) {
      const rule = radio.rules.find(
        ({ path, times }) => times > 0 && request.url.startsWith(`/api${path}`),
      );
      if (rule) rule.times -= 1;
      const {
        deliveries,
        instead,
        lateMs = 0,
        replyLateMs = 0,
        progressEveryMs,
      } = rule?.fate ?? radio.fate;
      const logged = { ...request, at: clock.now() };
      radio.log.push(logged);
      radio.allArrivedAt = Math.max(radio.allArrivedAt, clock.now() + ONE_WAY_MS + lateMs);
      for (let ms = progressEveryMs; ms <= lateMs; ms += progressEveryMs) {
        clock.after(ms, () => onProgress?.(ms / lateMs));
      }
      return new Promise((resolve, reject) => {
        if (signal.aborted) return reject(new Error('Cancelled'));
        signal.addEventListener('abort', () => reject(new Error('Cancelled')));
        async function deliver() {
          let reply;
          // Null is a server that is gone, and there the repeats end too.
          for (let n = 0; n < deliveries && reply !== null; n++) reply = await world.serve(request);
          clock.after(ONE_WAY_MS + replyLateMs, () => {
            // A link that went down while the server held the request carries no reply.
            const outcome = instead ?? (radio.fate.deliveries === 0 ? radio.fate.instead : reply);
            if (!outcome || outcome === RESET) reject(new Error('Network Error'));
            else if (outcome !== SILENCE) resolve(outcome);
          });
        }
        // Not awaited, since the server may hold it.
        clock.after(ONE_WAY_MS + lateMs, () => void deliver());
      });
    },
  };
  return radio;
}
