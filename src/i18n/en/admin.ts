export const admin = {
  setup: {
    title: 'Finish setting up',
    progress: '{{doneCount}} of {{total}} done',
    withoutPassword_one: '{{count, number}} person cannot sign in yet',
    withoutPassword_other: '{{count, number}} people cannot sign in yet',
    steps: {
      addSite: 'Add your first site',
      addUsers: 'Add your people',
      assignApprover: 'Name a supervisor',
      setLeaveBalances: 'Set leave balances',
      issuePasswords: 'Hand out passwords',
    },
    hints: {
      addSite: 'The place where people clock in',
      addUsers: 'From a spreadsheet, or one by one',
      assignApprover: 'Someone must approve leave and permits',
      setLeaveBalances: 'For everyone at once',
      issuePasswords: 'One each, for the first sign-in',
    },
  },
  errors: {},
  audit: {},
};
