import { expect, type Page } from '@playwright/test';
import { button } from './classes';
import type { Member } from './Member';

/** Ishaan in Physics XI at ₹2,000 a month, billed from `joinDate`. */
export async function ishaan(owner: Member, joinDate = '2026-11-01') {
  const batchId = await owner.batch();
  return { batchId, studentId: await owner.student(joinDate, [batchId]) };
}

export const figure = (page: Page, name: string) => button(page, new RegExp(`^${name} ₹`, 'i'));

export async function expectFigures(page: Page, figures: Record<string, string>) {
  for (const [name, value] of Object.entries(figures))
    await expect(figure(page, name)).toHaveAccessibleName(`${name} ${value}`, { ignoreCase: true });
}

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog').last();
export const preview = (page: Page) => page.getByRole('group', { name: 'What will change' });
export const expectOutstanding = (page: Page, amount: string) =>
  expect(page.getByRole('group', { name: `Outstanding ${amount}`, exact: true })).toBeVisible();

export const storedDues = async (owner: Member) =>
  [...(await owner.freshBook()).dues.values()]
    .map((due) => `${due.month} ${due.label} ${due.amount} ${due.status}`)
    .sort();
export const storedPayments = async (owner: Member) => [...(await owner.freshBook()).payments.values()];
