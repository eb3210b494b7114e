/**
 * Answers the system's Back for as long as `onBack` is given. On a phone, React Navigation and
 * `Modal` already do that.
 * @type {(onBack: (() => void) | null) => void}
 */
export const useSystemBack = () => {};
