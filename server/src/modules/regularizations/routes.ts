import type { Operation } from '../../http/operation.ts';

export const regularizationOperations: Operation[] = [];
