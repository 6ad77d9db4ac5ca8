import { aPicture } from '@test/pictures';
import { openApp } from './support/seed';
import { control, expect, expectAccessible, openTab, shown, tap, test, type } from './support/test';

async function pickLogo(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Add logo');
  await (await choosing).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
}

test('the company, logo, theme and language are kept', async ({ page }) => {
  await openApp(page, {}, { path: '/settings' });
  await tap(page, /^Name and logo/);
  await type(page, 'Company name', 'Peña & Sons');
  await pickLogo(page, Buffer.from('not a picture'));
  await expect(shown(page, "That picture can't be used")).toBeVisible();
  await tap(page, 'OK');
  await pickLogo(page, await aPicture());
  await expect(control(page, 'Remove logo')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Save');
  await tap(page, /^Theme/);
  await tap(page, 'Dark', 'radio');
  await tap(page, /^Language/);
  await tap(page, 'Español', 'radio');
  await expect(control(page, 'Ajustes', 'heading')).toBeVisible();

  await page.reload();
  await expect(control(page, 'Ajustes', 'heading')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expectAccessible(page);
  await tap(page, 'Nombre y logotipo, Peña & Sons');
  await expect(page.getByAltText('Tu logotipo')).toHaveJSProperty('naturalWidth', 400);
});

test.describe('on a phone set to Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('the app follows its language, and its theme as that changes', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Ajustes');
    await tap(page, /^Suscripción/);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(control(page, 'Obtener Pro', 'heading')).toHaveCSS('color', 'rgb(255, 255, 255)');
    await expectAccessible(page);
  });
});
