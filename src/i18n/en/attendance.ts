export const attendance = {
  errors: {},
  audit: {},
};
