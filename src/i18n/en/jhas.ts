export const jhas = {
  errors: {},
  audit: {},
};
