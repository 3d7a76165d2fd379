import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { LocationService, PositionFix } from '../../services/location';
import { useServices } from '../../services/services';

const FIX_TIMEOUT_MS = 15_000;

type PositionFailure = 'denied' | 'switchedOff' | 'noFix';

export type PositionState =
  | { status: 'locating' }
  | { status: 'located'; fix: PositionFix; locatedAt: number }
  | { status: PositionFailure };

async function locatePhone(location: LocationService): Promise<PositionState> {
  const access = await location.requestAccess();
  if (access !== 'granted') return { status: access };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'noFix' }), FIX_TIMEOUT_MS);
    location
      .getPosition()
      .then((fix) => resolve({ status: 'located', fix, locatedAt: Date.now() }), reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Reads the position on mount, on `locateAgain`, and when the app returns from the background. */
export function usePosition() {
  const { location } = useServices();
  const [position, setPosition] = useState<PositionState>({ status: 'locating' });
  const [attemptNumber, setAttemptNumber] = useState(1);

  const locateAgain = useCallback(() => {
    setPosition({ status: 'locating' });
    setAttemptNumber((previousNumber) => previousNumber + 1);
  }, []);

  useEffect(() => {
    let isLatestAttempt = true;
    // The platform rejects when it cannot get a fix, which the screen explains like a timeout.
    void locatePhone(location)
      .catch((): PositionState => ({ status: 'noFix' }))
      .then((newPosition) => isLatestAttempt && setPosition(newPosition));
    return () => {
      isLatestAttempt = false;
    };
  }, [location, attemptNumber]);

  // Android's permission prompt also backgrounds the app, so these states would retry in a loop.
  const mayPrompt = position.status === 'denied' || position.status === 'locating';
  useEffect(() => {
    if (mayPrompt) return;
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && locateAgain(),
    );
    return () => subscription.remove();
  }, [mayPrompt, locateAgain]);

  return { position, locateAgain };
}
