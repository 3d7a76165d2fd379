import { z } from 'zod';
import { DEEP_LINK_PREFIX, getRecordPath } from '../../features/record-links';

export function buildScaffoldLink(id: string): string {
  return DEEP_LINK_PREFIX + getRecordPath('scaffold', id);
}

/** The scaffold id in the scanned `text`, or undefined when `text` is not a scaffold's link. */
export function parseScaffoldLink(text: string): string | undefined {
  const id = z.guid().safeParse(text.split('/').pop()).data;
  return id && buildScaffoldLink(id) === text ? id : undefined;
}
