import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { photosIn } from '../rules/stops.js';
import { useCrewSync, usePreference, useSync } from './hooks.js';
import { useAction } from './useAction.js';
import { useHandOff } from './useHandOff.js';
import { useStopWork } from './useStopWork.js';
import { skipsBeforePhotos, stepsAt, stopAfter } from './visitSteps.js';

/**
 * The steps of a visit, which of them is next, and the way on to the next yard.
 * @param {import('../rules/snapshot.js').Stop} stop
 */
export function useVisit(stop) {
  /** @type {import('./routes.js').ScreenProps<'StopDetail'>['navigation']} */
  const navigation = useNavigation();
  const { store } = useCrewSync();
  const work = useStopWork(stop.id);
  const handOff = useHandOff();
  const { run } = useAction();
  const [navigatedTo, setNavigatedTo] = usePreference('navigatedTo');
  const [wasOpen] = useState(stop.status === 'scheduled');

  /** @param {import('../sync/crewSync.js').SyncState} state */
  const followingId = ({ stopsByDate, today }) => stopAfter(stop, stopsByDate, today)?.id;
  const { nextStopId, skipsBefore, userId } = useSync((state) => ({
    userId: state.user.id,
    nextStopId: followingId(state),
    skipsBefore: skipsBeforePhotos([...state.stopsById.values()]),
  }));

  /**
   * One screen shows yard after yard, so that Back always leads to the list.
   * @param {string} [stopId]
   */
  function show(stopId) {
    if (stopId && navigation.isFocused()) navigation.setParams({ stopId, readOnly: false });
  }

  return {
    ...stepsAt(stop, { hasNavigated: navigatedTo === stop.id, skipsBefore, wasOpen, userId }),
    hasAfterPhoto: photosIn(stop, 'after').length > 0,

    navigate() {
      setNavigatedTo(stop.id);
      handOff.navigate(stop);
    },

    /** @param {import('../rules/forms.js').Phase} phase */
    openCamera: (phase) => navigation.navigate('Camera', { stopId: stop.id, phase }),

    complete: () =>
      run(async () => {
        await work.complete(() => show(stop.id));
        show(followingId(store.getState()));
      }),

    hasNextStop: nextStopId !== undefined,
    toNextStop: () => show(nextStopId),
  };
}

/** @typedef {ReturnType<typeof useVisit>} Visit */
