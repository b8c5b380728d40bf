import { TEST_LOGINS } from '../../dev/testLogins';
import { test as base, expect, TODAY } from '../e2e/support';
import { addressesIn, SCREENS, type Viewer } from './screenList';

interface TourOptions {
  viewer: Viewer;
  names?: string[];
  theme?: string;
  language?: string;
}

type Tour = (options: TourOptions, visit: (name: string) => Promise<void>) => Promise<void>;

/** `tour` loads each screen of the demo institute from its address, as a reload does, and then calls `visit`. */
export const test = base.extend<{ tour: Tour }>({
  demo: true,

  tour: ({ page, app, owner, signIn }, use) =>
    use(async ({ viewer, names = Object.keys(SCREENS[viewer]), ...preferences }, visit) => {
      const fill = addressesIn(await owner.freshBook(), TODAY);
      const email = viewer === 'tutor' ? TEST_LOGINS.tutor.email : 'newcomer@example.com';
      await app.open(viewer === 'owner' ? owner : await signIn(email), '', preferences);
      await expect(page.getByRole('main')).toBeVisible();
      if (viewer === 'signedOut') await page.addInitScript(() => localStorage.removeItem('takhti.session'));

      for (const name of names) {
        await base.step(name, async () => {
          const address = fill(SCREENS[viewer][name]);
          await app.goto(address);
          await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
          await expect(page.getByRole('progressbar', { name: /^(Loading|लोड)/ })).toHaveCount(0);
          await expect(page).toHaveURL(`/app/${address}`);
          await visit(name);
        });
      }
    }),
});
