import type { PartialCrewResult } from '../types/crew-result';
import { createPersistedStore } from './persisted-store';

/** Holds each result until its supervisor has read it, which can be long after it was sent. */
export const crewResultStore = createPersistedStore<{ results: PartialCrewResult[] }>(
  'crewResults',
  { results: [] },
);

export function saveCrewResult(newResult: PartialCrewResult): Promise<void> {
  return crewResultStore.update(({ results }) => ({ results: [...results, newResult] }));
}

export function deleteCrewResult(resultId: string): Promise<void> {
  return crewResultStore.update(({ results }) => ({
    results: results.filter((result) => result.id !== resultId),
  }));
}
