import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { serveBuild } from '../../scripts/lib/serve';

export { expect };

/** Every test also fails on an uncaught error, or on a request for anything but the app's own files. */
export const test = base.extend<object, { appUrl: string }>({
  appUrl: [
    async ({ browserName: _browserName }, provide) => {
      const server = await serveBuild();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, provide) => provide(appUrl),
  page: async ({ page, appUrl }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('request', (request) => {
      const isOwnFile = request.method() === 'GET' && request.url().startsWith(appUrl);
      if (!isOwnFile && !/^(blob|data|about):/.test(request.url()))
        problems.push(`Request to ${request.url()}`);
    });
    await provide(page);
    expect(problems).toEqual([]);
  },
});

type Role = Parameters<Page['getByRole']>[0];

export const control = (page: Page, name: string | RegExp, role: Role = 'button') =>
  page.getByRole(role, { name, exact: true });

export const tap = (page: Page, name: string | RegExp, role?: Role) => control(page, name, role).click();

export const openTab = (page: Page, name: string) => tap(page, name, 'tab');

export const type = (page: Page, label: string | RegExp, typed: string) =>
  control(page, label, 'textbox').fill(typed);

/** Text on the screen that is showing. Covered screens stay in the page, hidden from readers. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const standAt = (page: Page, { lat, lng }: { lat: number; lng: number }, accuracy = 5) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join('\n')}`),
  ).toEqual([]);
}
