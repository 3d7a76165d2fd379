import type { ClockDirection, CrewClockResult } from '../api/generated/lanyard.schemas';

/** The outcome of a crew clock event that skipped somebody. */
export interface PartialCrewResult {
  id: string;
  /** The supervisor who recorded the event. */
  userId: string;
  direction: ClockDirection;
  capturedAt: string;
  clockedCount: number;
  skipped: CrewClockResult['skipped'];
}
