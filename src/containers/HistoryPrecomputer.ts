import { useEffect } from 'react';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectIsHistoryLoaded } from '../store/records/recordSelectors';
import { precomputeHistory } from '../store/stats/precomputation';
import { runInSlices } from '../store/transfer/runInSlices';
import { useServices } from './ServicesContext';

// Waits out the transition that follows an edit, and the batches of an import or a pull.
const PRECOMPUTATION_DELAY_MS = 800;

/** Reads the history in the background after each change to it. Scoring a match changes nothing here. */
export function HistoryPrecomputer(): null {
  const store = useAppStore();
  const { logger } = useServices();
  const isLoaded = useAppSelector(selectIsHistoryLoaded);
  const { history, players, teams, games, championships } = useAppSelector(
    (state) => state.records.tables,
  );

  useEffect(() => {
    if (!isLoaded) return;
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => {
      runInSlices(precomputeHistory(store.getState()), { signal }).catch((error: unknown) => {
        if (!signal.aborted) logger.error('precomputeHistory failed', error);
      });
    }, PRECOMPUTATION_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [store, logger, isLoaded, history, players, teams, games, championships]);
  return null;
}
