import type { NavigationAction, NavigationState, Router } from '@react-navigation/native'

/**
 * The second tap of a double tap comes from a screen that the first has already covered or closed.
 * Such an action is taken as handled, and changes nothing.
 */
export function ignoreCoveredScreens<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { source, type } = action
      const isOurs = state.routeNames.some((name) => source?.startsWith(`${name}-`))
      const isCovered = isOurs && source !== state.routes[state.index].key
      return isCovered && type !== 'SET_PARAMS'
        ? state
        : router.getStateForAction(state, action, options)
    },
  }
}
