export const scaffolds = {
  errors: {},
  audit: {},
};
