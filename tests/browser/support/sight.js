import { until } from '../../support/until.js';

/** Runs in the page. What is scrolled away or covered is not what lies at its own edges. */
function isInSight(element) {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  const middle = (left + right) / 2;
  return [top + 2, bottom - 2].every((y) => element.contains(document.elementFromPoint(middle, y)));
}

/** Waits until an element can be seen from its top to its bottom, without scrolling to it. */
export const inSight = (element) => until(() => element.evaluate(isInSight));
