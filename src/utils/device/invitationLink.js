/** Invitations open in the browser build, so the native app never has one. */

/** @type {{ token: () => string | null, watch: (onChange: () => void) => () => void, close: () => void, openOffice: () => void }} */
export const invitationLink = {
  token: () => null,
  watch: () => () => {},
  close() {},
  openOffice() {},
};
