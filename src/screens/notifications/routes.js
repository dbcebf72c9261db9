export const notificationRoutes = [
  {
    name: 'Notifications',
    path: 'notifications',
    getComponent: () => require('./NotificationsScreen').NotificationsScreen,
  },
  {
    name: 'NotificationSettings',
    getComponent: () => require('./NotificationSettingsScreen').NotificationSettingsScreen,
  },
];
