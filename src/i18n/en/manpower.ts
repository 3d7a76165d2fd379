export const manpower = {
  errors: {},
  audit: {},
};
