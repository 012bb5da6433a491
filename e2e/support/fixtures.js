import { test as base, expect } from '@playwright/test';
import { PHONE_BUILD_DIRECTORY } from '../../dev/testing/exportPhoneApp.js';
import { startTestServer } from '../../dev/testing/testServer.js';
import { PhoneDriver, PHONE_CONTEXT_OPTIONS } from './PhoneDriver.js';

/** Chromium logs this for every failed request, including those that a test provokes. */
export const FAILED_REQUEST_LOG = /Failed to load resource/;

export const test = base.extend({
  hasSampleData: [true, { option: true }],

  /** The real server on its own database. It also serves the exported phone app. */
  async server({ hasSampleData }, provide) {
    const templateName = hasSampleData ? process.env.SAMPLE_TEMPLATE_NAME : undefined;
    const server = await startTestServer({ templateName, staticDirectory: PHONE_BUILD_DIRECTORY });
    await provide(server);
    await server.close();
  },

  /** Opens pages in separate contexts, and fails the test on a console error or a request to another host. */
  async pages({ browser, server }, provide) {
    const contexts = [];
    const problems = [];
    const allowedPatterns = [];

    async function openPage(contextOptions) {
      const context = await browser.newContext({ ...contextOptions, baseURL: server.url });
      contexts.push(context);
      context.on('weberror', (webError) => problems.push(webError.error().stack));
      context.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== server.url)
          problems.push(`Request to ${request.url()}`);
      });
      return context.newPage();
    }

    await provide({ openPage, allowConsoleError: (pattern) => allowedPatterns.push(pattern) });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems.filter((problem) => !allowedPatterns.some((pattern) => pattern.test(problem)))).toEqual(
      [],
    );
  },

  /** Opens a new simulated phone, signed in as the test login `accountName` if one is given. */
  async openPhone({ pages }, provide) {
    await provide(async (accountName, contextOptions) => {
      const phone = new PhoneDriver(await pages.openPage({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions }));
      await phone.page.goto('/');
      if (accountName) await phone.signInAs(accountName);
      return phone;
    });
  },

  /** A phone on which the sample worker is signed in. */
  async phone({ openPhone }, provide) {
    await provide(await openPhone('worker'));
  },
});

export { expect };
