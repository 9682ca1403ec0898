import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

/** Playwright's `test`, which also fails on a console warning or error in any page. */
export const test = baseTest.extend<{ checkConsole: void }>({
  checkConsole: [
    async ({ browser }, runTest) => {
      const messages: string[] = [];

      function recordMessages(context: BrowserContext) {
        context.on('weberror', webError => messages.push(String(webError.error())));
        context.on('console', message => {
          if (['warning', 'error'].includes(message.type())) {
            messages.push(`${message.text()} (${message.location().url})`);
          }
        });
      }

      browser.on('context', recordMessages);
      await runTest();
      browser.off('context', recordMessages);
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});
