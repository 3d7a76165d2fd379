export const inspections = {
  errors: {},
  audit: {},
};
