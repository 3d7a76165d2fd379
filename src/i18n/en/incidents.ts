export const incidents = {
  errors: {},
  audit: {},
};
