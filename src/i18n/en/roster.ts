export const roster = {
  errors: {},
  audit: {},
};
