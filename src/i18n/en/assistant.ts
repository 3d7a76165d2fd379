export const assistant = {
  errors: {},
  audit: {},
};
