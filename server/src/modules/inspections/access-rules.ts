import type { AccessRules } from '../../http/authentication.ts';

export const READ_ACCESS: AccessRules = {
  module: 'inspections',
  permissions: ['safetyRecords.read', 'inspections.run', 'inspections.review', 'checklists.edit'],
};
export const RUN_ACCESS: AccessRules = { module: 'inspections', permissions: ['inspections.run'] };
export const REVIEW_ACCESS: AccessRules = {
  module: 'inspections',
  permissions: ['inspections.review'],
};
export const EDIT_ACCESS: AccessRules = { module: 'inspections', permissions: ['checklists.edit'] };
