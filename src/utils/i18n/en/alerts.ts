export const alerts = {
  title: 'Alerts',
  unreadTitle: 'Alerts, {{count}} new',
  new: 'New',
  settings: 'Alert settings',
  emptyTitle: 'All quiet',
  emptyMessage: 'Answers to your PPR requests and news of fly-ins appear here.',
  signInTitle: 'Hear it first',
  signIn: 'Sign in to hear about PPR answers and new fly-ins.',
  types: {
    ppr: { title: 'PPR updates', caption: 'Emails are sent either way' },
    events: { title: 'New fly-ins', caption: 'When one joins the calendar' },
  },
  delay: 'While Chocks is closed, an alert can be hours late. Open the app before you fly.',
  permissionOff: 'Notifications are off, so alerts show only inside Chocks.',
  permissionRefused: 'Notifications aren’t allowed.',
  allow: 'Turn on',
  channelName: 'Alerts and reminders',
};
