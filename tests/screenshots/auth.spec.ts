import { test } from '@playwright/test';
import { saveScreenshot, tapButton } from '../support/preview';

test('sign in, sign up and recovery', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('E-mail').fill('nobody@example.test');
  await saveScreenshot(page, 'sign-in');
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await tapButton(page, 'Sign in');
  await page.getByText('E-mail or password incorrect.').waitFor();
  await saveScreenshot(page, 'sign-in-failed');
  await tapButton(page, 'Forgot password?');
  await tapButton(page, 'Send link');
  await page.getByText('If the account exists').waitFor();
  await saveScreenshot(page, 'forgot-password');
  await tapButton(page, 'Sign in');
  await tapButton(page, 'Sign up');
  await tapButton(page, 'Create account');
  await saveScreenshot(page, 'sign-up-invalid');
});
