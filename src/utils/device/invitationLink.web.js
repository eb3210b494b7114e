// Chat apps and mail programs take a full stop or a bracket after a link for part of it.
const INVITATION = /^#invite=([\w-]+)/;

/** @type {typeof import('./invitationLink.js').invitationLink} */
export const invitationLink = {
  token: () => INVITATION.exec(location.hash)?.[1] ?? null,

  watch(onChange) {
    addEventListener('hashchange', onChange);
    return () => removeEventListener('hashchange', onChange);
  },

  /** Takes the token out of the address, so that neither Back nor a home-screen icon reopens it. */
  close() {
    history.replaceState(null, '', location.pathname);
    dispatchEvent(new HashChangeEvent('hashchange'));
  },

  openOffice: () => location.replace('/office'),
};
