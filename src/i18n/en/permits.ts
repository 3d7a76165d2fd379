export const permits = {
  types: {
    general: 'General work',
    hot_work: 'Hot work',
    work_at_height: 'Work at height',
    confined_space: 'Confined space',
  },
  errors: {},
  audit: {},
};
