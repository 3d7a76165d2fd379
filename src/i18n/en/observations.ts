export const observations = {
  errors: {},
  audit: {},
};
