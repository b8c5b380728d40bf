import type { Page } from '@playwright/test';
import type { Member } from './Member';

/** Physics XI, which meets on Mondays and Wednesdays at 17:00, with three students. */
export async function physics(owner: Member) {
  const batchId = await owner.batch();
  const [kabir, meera, tara] = await owner.students(['Kabir Shah', 'Meera Nair', 'Tara Rao'], [batchId]);
  return { batchId, kabir, meera, tara };
}

export const button = (scope: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** Screens further back in the stack stay in the page. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const storedSessions = async (member: Member) => [...(await member.freshBook()).sessions.values()];
export const storedMessages = async (member: Member) => [...(await member.freshBook()).messages.values()];
