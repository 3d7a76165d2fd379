import { pino, type DestinationStream, type Logger } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // A pg error carries row values in `detail` and `where`, and its connection in `client`.
  const redact = { paths: ['err.detail', 'err.where', 'err.client'], remove: true };
  return pino({ level, redact }, destination);
}
