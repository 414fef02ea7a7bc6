import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Schema } from '@/shared/api/types';
import { addDays, getLondonDate } from '@/shared/time/london-time';

import type { DeviceSettings } from '../../dev/preview/device-settings';
import { getNowMs } from './clock';
import { API_URL, INBOX_URL } from './environment';
import type { AppDriver } from './fixtures';
import { searchForPlace } from './planner';

/** The development server's login with sample bookings and reports. */
export const SAMPLE_LOGIN = 'megan@example.com';

const REGISTRATION = {
  name: 'Rhiannon Okafor',
  phone: '07400 123456',
  homeAddress: '27 Larkspur Terrace',
  workAddress: 'Central Library',
};

export function createEmail() {
  return `traveller.${randomUUID().slice(0, 8)}@example.com`;
}

export function getDateAhead(dayCount: number) {
  return addDays(getLondonDate(getNowMs()), dayCount);
}

export async function listMail(page: Page, email: string): Promise<{ subject: string; html: string }[]> {
  return (await (await page.request.get(`${INBOX_URL}/messages`, { params: { to: email } })).json()).messages;
}

export async function readLatestCode(page: Page, email: string) {
  const codes = (await listMail(page, email)).flatMap(({ subject }) => /^\d{6}/.exec(subject) ?? []);
  return codes.at(-1)!;
}

/** Signs in through the API and the inbox, without the app. */
export async function createTraveller(page: Page, { email = createEmail(), isRegistered = false } = {}) {
  await page.request.post(`${API_URL}/auth/code`, { data: { email }, failOnStatusCode: true });
  const data = { email, code: await readLatestCode(page, email) };
  const response = await page.request.post(`${API_URL}/auth/verify`, { data, failOnStatusCode: true });
  const { token, profile }: Schema<'Session'> = await response.json();
  const headers = { Authorization: `Bearer ${token}` };
  if (isRegistered)
    await page.request.post(`${API_URL}/ct/register`, { headers, data: REGISTRATION, failOnStatusCode: true });
  return { session: { token, email, userId: profile.userId }, headers };
}

export type Traveller = Awaited<ReturnType<typeof createTraveller>>;

/** Starts the app with the traveller's session in the preview's secure store, on the Services tab. */
export async function openSignedIn(
  { app, page }: { app: AppDriver; page: Page },
  traveller: Traveller,
  settings: Partial<DeviceSettings> = {},
) {
  await page.addInitScript(
    (session) => localStorage.setItem('secure:session.v1', session),
    JSON.stringify(traveller.session),
  );
  await app.open(settings);
  await app.openTab('Services');
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

/** On the open Sign in screen, asks for a code and waits for the code field. */
export async function requestCode(page: Page, email: string) {
  await getTextbox(page, 'E-mail address').fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await expect(getTextbox(page, '6-digit code')).toBeVisible();
}

export async function completeSignIn(page: Page, email: string) {
  await requestCode(page, email);
  await getTextbox(page, '6-digit code').fill(await readLatestCode(page, email));
}

export async function fillRegistration(page: Page) {
  await getTextbox(page, 'Full name').fill(REGISTRATION.name);
  await getTextbox(page, 'Phone number').fill(REGISTRATION.phone);
  await getTextbox(page, 'Home address').fill(REGISTRATION.homeAddress);
  await getTextbox(page, 'Workplace address').fill(REGISTRATION.workAddress);
}

async function choosePlace(page: Page, fieldLabel: string, placeName: string) {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}, `) }).click();
  await searchForPlace(page, placeName);
}

/** Fills the open New booking form with a trip to Central Library. */
export async function fillBooking(page: Page, date: string) {
  await choosePlace(page, 'Pick-up', 'Victoria Park');
  await choosePlace(page, 'Drop-off', 'Central Library');
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByLabel('Outbound time').fill('07:50');
  await page.getByLabel('Return time').fill('17:15');
}

/** Adds a 4000 x 3000 picture to the open report form. */
export async function addPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d')!;
    const gradient = context.createLinearGradient(0, 0, 3000, 3000);
    gradient.addColorStop(0, '#9db3bb');
    gradient.addColorStop(1, '#4f5347');
    context.fillStyle = gradient;
    context.fillRect(0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg');
  });
  const fileChooser = page.waitForEvent('filechooser');
  const photos = page.getByRole('button', { name: /^Remove photo/ });
  const previousCount = await photos.count();
  await page.getByRole('button', { name: /^Library/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'shelter.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64') });
  await expect(photos).toHaveCount(previousCount + 1);
}

/** Fills the open Report damage form for the nearest stop. */
export async function fillReport(page: Page) {
  await expect(page.getByRole('button', { name: 'Change stop' })).toBeVisible();
  await page.getByRole('radio', { name: 'Shelter' }).click();
  await getTextbox(page, 'Describe it').fill('Side panel is smashed and there is glass on the pavement.');
  await addPhoto(page);
}

export async function confirmDialog(page: Page, label: string) {
  await page.getByRole('alertdialog').getByRole('button', { name: label }).click();
}
