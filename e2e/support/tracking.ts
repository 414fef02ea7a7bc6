import type { Page } from '@playwright/test';

import type { ResponseBody } from '@/shared/api/types';

import type { AppDriver } from './fixtures';
import { COLLEGE, enterEndpoints, getTransitOptions, HOSPITAL } from './planner';

async function readFirstOption(page: Page) {
  const response = await page.waitForResponse(
    (candidate) => candidate.url().endsWith('/journeys') && candidate.request().method() === 'POST',
  );
  const { options }: ResponseBody<'planJourneys'> = await response.json();
  if (!options[0]) throw new Error('POST /journeys returned no options');
  return options[0];
}

/** Plans a bus journey from the hospital, starts its first option and returns that option. */
export async function startBusJourney(app: AppDriver, page: Page, destination = COLLEGE) {
  await app.openTab('Plan');
  await enterEndpoints(page, HOSPITAL, destination);
  const [option] = await Promise.all([readFirstOption(page), app.pressButton('Find journeys')]);
  await getTransitOptions(page).first().click();
  await app.pressButton(/^Start$/);
  return option;
}

export async function startCycleJourney(app: AppDriver, page: Page) {
  await app.openTab('Plan');
  await page.getByRole('radio', { name: 'Cycle' }).click();
  await enterEndpoints(page, COLLEGE, HOSPITAL);
  const [option] = await Promise.all([readFirstOption(page), app.pressButton('Find routes')]);
  await app.pressButton(/of climb/);
  await app.pressButton(/^Start$/);
  return option;
}

/** Puts the phone at a point of a leg's polyline. A negative `pointIndex` counts from the end. */
export async function moveToPoint(app: AppDriver, leg: { polyline: number[][] } | undefined, pointIndex: number) {
  const [lat, lon] = leg?.polyline.at(pointIndex) ?? [];
  if (lat === undefined || lon === undefined) throw new RangeError(`leg has no point at index ${pointIndex}`);
  await app.setDevice({ position: { lat, lon } });
}
