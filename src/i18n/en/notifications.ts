export const notifications = {
  errors: {},
  audit: {},
};
