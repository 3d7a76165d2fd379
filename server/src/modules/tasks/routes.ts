import type { Operation } from '../../http/operation.ts';

export const taskOperations: Operation[] = [];
