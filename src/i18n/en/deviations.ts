export const deviations = {
  errors: {},
  audit: {},
};
