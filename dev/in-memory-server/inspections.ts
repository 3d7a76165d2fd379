import type {
  ChecklistTemplate,
  InspectionDetail,
  InspectionResult,
} from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, SITE } from './account';
import type { Handlers } from './server';

const CREATED_AT = '2027-03-01T03:00:00.000Z';

export function createChecklist(itemCount: number): ChecklistTemplate {
  return {
    id: 'checklist-1',
    name: 'Site walk',
    items: Array.from({ length: itemCount }, (_, index) => ({
      id: `item-${index + 1}`,
      text: `Check ${index + 1}`,
      section: null,
    })),
    archived: false,
    version: 1,
    updatedAt: CREATED_AT,
  };
}

export function createInspection(
  results: InspectionResult[],
  fields: Partial<InspectionDetail> = {},
): InspectionDetail {
  const { id: templateId, name: templateName, items } = createChecklist(results.length);
  const countResult = (result: InspectionResult) =>
    results.filter((each) => each === result).length;
  return {
    id: 'inspection-1',
    number: 'INS-0001',
    site: SITE,
    templateId,
    templateName,
    location: null,
    status: 'in_review',
    inspector: COLLEAGUE,
    reviewer: null,
    passCount: countResult('pass'),
    failCount: countResult('fail'),
    naCount: countResult('na'),
    compliancePercent: null,
    submittedAt: CREATED_AT,
    items,
    answers: results.map((result, index) => ({
      itemId: `item-${index + 1}`,
      result,
      comment: null,
      photo: null,
      taskId: null,
    })),
    tasks: [],
    recordedOffline: false,
    receivedAt: CREATED_AT,
    reviewComment: null,
    reviewedAt: null,
    hasReviewer: true,
    auditEvents: [],
    allowedActions: [],
    ...fields,
  };
}

export function createInspectionHandlers(
  checklist: ChecklistTemplate,
  inspection = createInspection(['pass']),
): Handlers {
  return {
    listChecklistTemplates: () => ({ items: [checklist] }),
    listInspections: () => ({ items: [], nextCursor: null }),
    getInspection: () => inspection,
    submitInspection: () => inspection,
  };
}
