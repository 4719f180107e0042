import { expect, test } from '@playwright/test';
import { getButton, tapButton, tapControl } from '../support/preview';

test.use({ locale: 'es-MX', viewport: { width: 320, height: 640 } });

test('Welcome follows the device’s language until another is picked', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Idioma: Español');
  await tapControl(page, 'radio', 'Português (Brasil)');
  await expect(getButton(page, 'Entrar')).toBeVisible();
});
