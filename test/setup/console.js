const { format } = require('node:util');

const IGNORED_MESSAGES = [
  // The bottom sheet logs these because Jest has no native views.
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
  // The app runs real encryption and timers, which settle between a test's steps.
  'inside a test was not wrapped in act',
];

for (const level of ['warn', 'error']) {
  const logMessage = console[level];
  console[level] = (...values) => {
    const message = format(...values);
    if (!IGNORED_MESSAGES.some(ignored => message.includes(ignored))) {
      logMessage(message);
    }
  };
}
