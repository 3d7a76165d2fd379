export const settings = {
  errors: {},
  audit: {},
};
