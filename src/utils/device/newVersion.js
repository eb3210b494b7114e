/** The native app is updated by its store or by a new APK, so it never holds a newer version. */
export const newVersion = {
  /**
   * Calls `onReady` once a newer version has been fetched, or at once if one is waiting already.
   * @type {(onReady: () => void) => () => void}
   */
  watch: () => () => {},

  /** Starts the app again in that version. Stored work stays, and unsaved text does not. */
  start() {},
};
