import { test as baseTest, expect } from '@playwright/test';

/** react-native-web logs this for each handler of Android's Back button. */
const BACK_HANDLER_NOTICE = 'BackHandler is not supported on web';

/** Every test fails on an error in the page and on a request that is not for the preview server. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(`exception: ${error.stack}`));
    page.on(
      'console',
      message => message.type() === 'error' && problems.push(`console.error: ${message.text()}`),
    );
    page.on('request', request => {
      if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(`${baseURL}/`)) {
        problems.push(`request: ${request.url()}`);
      }
    });

    await runTest(page);

    expect(problems.filter(problem => !problem.includes(BACK_HANDLER_NOTICE))).toEqual([]);
  },
});

export { expect };
