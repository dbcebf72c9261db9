const CLOSING_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * Makes a screen's `goBack` and `replace` close that screen, and nothing once it is closed. The
 * stock router closes the top screen, which after a slow save or a double tap is another one.
 *
 * @param {import('@react-navigation/native').Router} router
 */
export function createRouterOverrides(router) {
  return {
    getStateForAction(state, action, options) {
      if (!CLOSING_ACTION_TYPES.includes(action.type) || !action.source) {
        return router.getStateForAction(state, action, options);
      }
      const isOpen = state.routes.some(route => route.key === action.source);
      return isOpen
        ? router.getStateForAction(state, { ...action, target: state.key }, options)
        : state;
    },
  };
}
