export const approvals = {
  errors: {},
  audit: {},
};
