/** The native app is on the home screen already. */
export const installGuide = {
  /** @returns {boolean} */
  isDue: () => false,
  dismiss() {},
};
