export { detailsOf, fillDraft, recheckAll, submitInspection } from './sample-inspection';
export { openTestSite } from './test-site';
export { createTestTablet } from './test-tablet';
