import type { Locator, Page } from '@playwright/test';
import { decode } from 'jpeg-js';

type Box = { x: number; y: number; width: number; height: number };
type Colour = (red: number, green: number, blue: number) => boolean;

export const isPost: Colour = (red, green, blue) => green > 200 && red < 90 && blue < 90;
export const isVest: Colour = (red, green, blue) => red > 215 && green > 190 && blue < 90;

/** The leftmost and rightmost page x at which `box` shows the colour, as a user sees it. */
export async function findColourIn(page: Page, box: Box, matches: Colour) {
  const clip = { ...box, x: Math.round(box.x), width: Math.floor(box.width) };
  const shot = await page.screenshot({ type: 'jpeg', quality: 100, clip });
  const { data, width } = decode(shot, { useTArray: true });
  const counts = new Array(width).fill(0);
  for (let at = 0; at < data.length; at += 4) {
    if (matches(data[at], data[at + 1], data[at + 2])) counts[(at / 4) % width]++;
  }
  // A column counts when the colour fills a good part of it, which leaves out stray pixels.
  const enough = Math.max(4, ...counts) / 3;
  const first = counts.findIndex((count) => count > enough);
  if (first < 0) return null;
  const left = clip.x + first;
  const right = clip.x + counts.findLastIndex((count) => count > enough) + 1;
  return { left, right, centre: (left + right) / 2 };
}

export const findColour = async (element: Locator, matches: Colour) =>
  findColourIn(element.page(), (await element.boundingBox())!, matches);

export async function centreOf(element: Locator) {
  const { x, width } = (await element.boundingBox())!;
  return x + width / 2;
}
