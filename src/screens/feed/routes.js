export const feedRoutes = [
  {
    name: 'Post',
    path: 'posts/:postId',
    getComponent: () => require('./PostScreen').PostScreen,
  },
  {
    name: 'PostComposer',
    getComponent: () => require('./composer/PostComposerScreen').PostComposerScreen,
  },
  {
    name: 'Stories',
    getComponent: () => require('./stories/StoriesScreen').StoriesScreen,
    options: { animation: 'fade' },
  },
  {
    name: 'Videos',
    getComponent: () => require('./videos/VideosScreen').VideosScreen,
    options: { animation: 'fade' },
  },
];
