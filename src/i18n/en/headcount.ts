export const headcount = {
  errors: {},
  audit: {},
};
