import type { Operation } from '../../http/operation.ts';

export const permitOperations: Operation[] = [];
