// By default, a screen that goes back or replaces itself acts on whichever screen is on top. After a slow
// save or a double tap, that is another one. This makes it act on itself, or on nothing once it is gone.

const LEAVING = ['GO_BACK', 'POP_TO', 'REPLACE'];

export const ownScreenRouter = (stackRouter) => ({
    getStateForAction: (state, action, options) => {
        if (!action.source || !LEAVING.includes(action.type)) {
            return stackRouter.getStateForAction(state, action, options);
        }
        return state.routes.some(({ key }) => key === action.source)
            ? stackRouter.getStateForAction(state, { ...action, target: state.key }, options)
            : state;
    },
});
