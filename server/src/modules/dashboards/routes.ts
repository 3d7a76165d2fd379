import type { Operation } from '../../http/operation.ts';

export const dashboardOperations: Operation[] = [];
