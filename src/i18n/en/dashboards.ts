export const dashboards = {
  errors: {},
  audit: {},
};
