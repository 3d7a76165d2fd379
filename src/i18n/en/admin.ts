export const admin = {
  errors: {},
  audit: {},
};
