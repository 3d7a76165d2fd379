import type { Operation } from '../../http/operation.ts';

export const inspectionOperations: Operation[] = [];
