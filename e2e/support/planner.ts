import type { Page } from '@playwright/test';

/** Places of the sample region that are linked, directly and with a change, at every hour. */
export const HOSPITAL = 'Wrenbridge General Hospital';
export const COLLEGE = 'Wrenbridge College';
export const BUSINESS_PARK = 'Wren Valley Business Park';

/** On the search screen, types `name` and chooses the first result. */
export async function searchForPlace(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

/** Fills in From and To on the Plan tab. */
export async function enterEndpoints(page: Page, from: string, to: string) {
  await page.getByRole('button', { name: /^From, / }).click();
  await searchForPlace(page, from);
  await page.getByRole('button', { name: /^To, / }).click();
  await searchForPlace(page, to);
}

export function getTransitOptions(page: Page) {
  return page.getByRole('button', { name: /^Leave \d\d:\d\d, arrive/ });
}
