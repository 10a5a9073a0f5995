import { test as base, expect } from '@playwright/test';
import { createDriver } from './driver.mjs';

export { expect };

/** Gives each test the app's driver, and fails it on any console error. */
export const test = base.extend({
  app: async ({ page }, use) => {
    const errors = [];
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    page.on('pageerror', error => errors.push(error.stack));
    await use(createDriver(page));
    expect(errors).toEqual([]);
  },
});
