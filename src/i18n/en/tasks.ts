export const tasks = {
  errors: {},
  audit: {},
};
