export const search = {
  errors: {},
  audit: {},
};
