/** Format 3's working days. Before it, a push judged them from the stops. */

const WEEKS_JUDGED = 12;
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/**
 * A weekend day is a working day if it held more than one stop in at least half of the latest weeks.
 * @param {import('../../database.js').Database} db
 */
export function migrate(db) {
  const weeks = db.all(
    `SELECT total(strftime('%w', date) = '6') AS saturday, total(strftime('%w', date) = '0') AS sunday
    FROM stops WHERE NOT cancelled GROUP BY date(date, 'weekday 0') ORDER BY max(date) DESC LIMIT ?`,
    WEEKS_JUDGED,
  );
  const weekend = Object.entries({ saturday: 6, sunday: 7 }).flatMap(([name, weekday]) => {
    const worked = weeks.filter((week) => week[name] > 1).length;
    return worked > 0 && worked * 2 >= weeks.length ? weekday : [];
  });
  if (weekend.length === 0) return;
  const days = JSON.stringify([...MONDAY_TO_FRIDAY, ...weekend]);
  db.run("INSERT INTO settings (name, value) VALUES ('workingDays', ?)", days);
}
