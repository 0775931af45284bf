import {test as baseTest, expect, type BrowserContext} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {Phone} from './Phone';
import {E2E_PORTS} from './stack';
import {ApiUser} from '../../dev/seed/ApiUser';

interface Fixtures {
  createUser: (displayName?: string) => Promise<ApiUser>;
  /** A new device. With `user`, it is signed in and has finished its first pull. */
  openPhone: (user?: ApiUser) => Promise<Phone>;
}

export function createEmail(name = 'user'): string {
  return `${name}.${randomUUID().slice(0, 6)}@example.com`;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires a destructuring pattern as the first parameter.

  createUser: ({}, provide) =>
    provide((displayName = 'Aino') =>
      ApiUser.signIn(E2E_PORTS, createEmail(), displayName),
    ),

  openPhone: async ({browser}, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async user => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', error => uncaughtErrors.push(error));
      await phone.launch();
      if (user) {
        await phone.signIn(user.email);
        await expect(phone.getButton('Settings')).toBeVisible();
        await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
      }
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export {expect};
