import { useEffect, useState, useSyncExternalStore } from 'react';
import { z } from 'zod';
import { invitationLink } from '../device/invitationLink';
import { problemOf } from '../rules/failure.js';
import { inviteeSchema } from '../rules/passwords.js';
import { useServices } from './hooks.js';

/**
 * @import { Invitee } from '../rules/passwords.js'
 * @typedef {{ step: 'checking' }
 *   | { step: 'refused', problem: import('../rules/problems.js').Problem }
 *   | { step: 'choosing', invitee: Invitee }
 *   | { step: 'savedWithoutCrew' }} InvitationState
 */

const inviteeReply = z.object({ user: inviteeSchema });

/** The token of the invitation link that the app was opened at, if any. */
export const useInvitationToken = () =>
  useSyncExternalStore(invitationLink.watch, invitationLink.token);

/**
 * Looking at an invitation spends nothing; choosing the password does.
 * @param {string} token
 */
export function useInvitation(token) {
  const { session } = useServices();
  const [state, setState] = useState(/** @type {InvitationState} */ ({ step: 'checking' }));

  useEffect(() => {
    if (state.step !== 'checking') return;
    session
      .call(inviteeReply, { method: 'POST', url: '/auth/invitation/check', data: { token } })
      .then(
        ({ user }) => setState({ step: 'choosing', invitee: user }),
        (error) => setState({ step: 'refused', problem: problemOf(error) }),
      );
  }, [session, state.step, token]);

  /**
   * @param {Invitee} invitee
   * @param {string} password
   */
  async function accept(invitee, password) {
    const data = { token, password };
    if (leadsToOffice(invitee)) {
      await session.call(inviteeReply, { method: 'POST', url: '/office/invitation', data });
      return invitationLink.openOffice();
    }
    await session.signInWith('/auth/invitation', data).then(invitationLink.close, (error) => {
      if (problemOf(error).code !== 'noCrew') throw error;
      setState({ step: 'savedWithoutCrew' });
    });
  }

  return {
    state,
    accept,
    checkAgain: () => setState({ step: 'checking' }),
    leave: invitationLink.close,
  };
}

/** @param {Invitee} invitee */
export const leadsToOffice = ({ isAdmin, crewName }) => isAdmin && crewName === null;
