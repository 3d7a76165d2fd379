export const permits = {
  errors: {},
  audit: {},
};
