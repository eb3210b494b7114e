/** How screens reach the session, the sync and the device. */
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { toastsToShow } from './toasts.js';

/** @import { Services } from './services.js' */

export const ServicesContext = createContext(/** @type {Services | null} */ (null));

export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('A screen is outside ServicesContext.');
  return services;
}

export const CrewContext = createContext(
  /** @type {import('../sync/crewSync.js').CrewSync | null} */ (null),
);

/** The signed-in user's sync engine: its store and its actions. */
export function useCrewSync() {
  const crew = useContext(CrewContext);
  if (!crew) throw new Error('This screen needs a signed-in user.');
  return crew;
}

/**
 * Re-renders only when the selected values change.
 * @template Selected
 * @param {(state: import('../sync/crewSync.js').SyncState) => Selected} select
 */
export const useSync = (select) => useStore(useCrewSync().store, useShallow(select));

/**
 * The words' key for what keeps work from being sent, or null.
 * @returns {'offline' | 'serverDown' | null}
 */
export function useOutage() {
  const online = useSync((state) => state.online);
  const outage = useStore(useServices().session.reach.store);
  if (outage === 'serverDown') return outage;
  return outage || !online ? 'offline' : null;
}

export const useUnsent = () =>
  useSync(({ unsent, unreadableCount }) => ({
    count: unsent.length + unreadableCount,
    failed: unsent.filter(({ state }) => state === 'failed').length + unreadableCount,
  }));

/**
 * A choice that this phone remembers, and the way to change it.
 * @template {keyof import('./preferences.js').Preferences} Name
 * @param {Name} name
 */
export function usePreference(name) {
  const { preferences, toasts } = useServices();
  const value = useStore(preferences.store, (chosen) => chosen[name]);
  /** @param {typeof value} choice */
  const choose = (choice) => preferences.choose({ [name]: choice }).catch(toasts.showError);
  return /** @type {const} */ ([value, choose]);
}

export const useChooseLanguage = () => usePreference('language')[1];

/**
 * The props of a signed-in `Screen`. Messages show on the screen in front, wherever they began.
 * @param {string} [stopId] The stop on screen.
 */
export function useFrame(stopId) {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const aboveTabs = navigation.getState()?.type === 'tab';
  const outage = useOutage();
  return {
    aboveTabs,
    inFront: isFocused,
    outage: isFocused ? outage : null,
    onBack: aboveTabs ? undefined : () => navigation.goBack(),
    offline: useSync(({ online }) => isFocused && !online),
    toasts: useStore(
      useServices().toasts.store,
      useShallow((toasts) => (isFocused ? toastsToShow(toasts, stopId) : [])),
    ),
  };
}
