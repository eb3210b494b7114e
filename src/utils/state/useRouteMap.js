import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { fetchDrive } from '../api/directions.js';
import { phoneLocale } from '../device/language';
import { canDrawStreets } from '../device/streetMaps';
import { waypointsOf } from '../rules/geography.js';
import { useCrewSync, useSync } from './hooks.js';
import { createRouteMap, NO_ANSWER } from './routeMap.js';

/**
 * Asks nothing of the server or of Mapbox until the map is open.
 * @param {import('../rules/snapshot.js').Stop[]} stops
 * @param {boolean} isOpen
 */
export function useRouteMap(stops, isOpen) {
  const { call } = useCrewSync();
  const routeMap = useMemo(() => createRouteMap({ call, fetchDrive }), [call]);
  const known = useStore(routeMap.store);
  const online = useSync((state) => state.online);
  const [retries, setRetries] = useState(0);

  const canDraw = useMemo(() => isOpen && canDrawStreets(), [isOpen]);
  const route = canDraw ? JSON.stringify(waypointsOf(stops)) : '[]';
  const needsAnswer = route !== '[]';
  useEffect(() => {
    if (needsAnswer) routeMap.show(JSON.parse(route));
  }, [routeMap, needsAnswer, route, online, retries]);

  const { phase, mapbox, drive } = known.route === route ? known : NO_ANSWER;
  // In a dead zone a request takes long to fail, and the crew need not wait for that.
  const shownPhase = phase === 'asking' && !online ? 'failed' : phase;
  return {
    phase: needsAnswer ? shownPhase : /** @type {const} */ ('notSetUp'),
    mapbox,
    drive,
    locale: phoneLocale(),
    /** Changes whenever streets that failed to load are worth another try. */
    attempt: `${retries} ${online}`,
    retry: () => setRetries(retries + 1),
  };
}

/** @typedef {ReturnType<typeof useRouteMap>} RouteMapState */
