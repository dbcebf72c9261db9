export const messagingRoutes = [
  {
    name: 'Chat',
    path: 'chats/:userId',
    getComponent: () => require('./ChatScreen').ChatScreen,
  },
  {
    name: 'NewConversation',
    getComponent: () => require('./NewConversationScreen').NewConversationScreen,
  },
  {
    name: 'ChatProductPicker',
    getComponent: () => require('./ProductPickerScreen').ProductPickerScreen,
  },
];
