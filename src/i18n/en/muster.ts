export const muster = {
  errors: {},
  audit: {},
};
