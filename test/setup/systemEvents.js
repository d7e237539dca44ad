const { configure } = require('@testing-library/react-native');
const { AppState, BackHandler } = require('react-native');

configure({ asyncUtilTimeout: 15_000 });

// Exposes the subscribers as `listeners`, through which `test/actions.ts` emits system events.
for (const emitter of [AppState, BackHandler]) {
  emitter.listeners = [];
  emitter.addEventListener = (_eventName, listener) => {
    emitter.listeners = [...emitter.listeners, listener];
    return {
      remove() {
        emitter.listeners = emitter.listeners.filter(other => other !== listener);
      },
    };
  };
}
BackHandler.exitApp = jest.fn();
