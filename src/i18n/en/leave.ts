export const leave = {
  errors: {},
  audit: {},
};
