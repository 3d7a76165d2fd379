export const notifications = {
  title: 'Alerts',
  bell: 'Alerts, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  allRead: 'All alerts are read',
  emptyTitle: 'No alerts yet',
  emptyMessage: 'Decisions, new tasks and safety news appear here.',
  kind: 'Kind',
  kinds: {
    approvals: 'Requests and decisions',
    attendance: 'Shifts and attendance',
    tasks: 'Tasks and actions',
    safety: 'Safety reports',
    permits: 'Permits',
    muster: 'Musters',
  },
};
