import { CommonActions, getStateFromPath } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { partition, uniq } from 'es-toolkit';
import { seedClassroom, TODAY, TUTOR } from '../../../test/fake/classroom';
import { mountApp, OWNER } from '../../../test/fake/mountApp';
import { addressesIn, SCREENS, VIEWERS } from '../../../test/screens/screenList';
import { Screen } from '../components';
import { routesFor } from './allRoutes';
import { addressOf, linkingFor } from './linking';

function resolve(viewer, address) {
  const routes = routesFor(viewer);
  const state = getStateFromPath(
    addressOf(address),
    linkingFor(...partition(routes, ({ tab }) => tab)).config,
  );
  const top = state.routes.at(-1);
  const { name } = top.name === 'Tabs' ? top.state.routes[0] : top;
  return { state, route: routes.find((route) => route.name === name) };
}

test.each(VIEWERS)('the list of screens has every route that is open to: %s', (viewer) => {
  const listed = Object.values(SCREENS[viewer]).map((address) => resolve(viewer, address).route.name);
  expect(uniq(listed).sort()).toEqual(
    routesFor(viewer)
      .map(({ name }) => name)
      .sort(),
  );
});

test.each([
  ['owner', OWNER],
  ['tutor', TUTOR],
])('every screen mounts for the %s', async (viewer, email) => {
  const { api, batchId, ishaan, payment, sheet } = seedClassroom();
  api.do('payment.record', payment('2000'));
  api.do('sheet.save', sheet('absent'));
  const testId = api.do('test.create', { batchId, title: 'Optics', date: TODAY, maxMarks: 20 });
  api.do('scores.save', { testId, scores: { [ishaan]: 18 } });
  const fill = addressesIn(api.book, TODAY);
  await mountApp(api, { as: email });
  const stack = screen.UNSAFE_getByType(resolve(viewer, 'home').route.screen).props.navigation.getParent();

  const broken = [];
  for (const [name, address] of Object.entries(SCREENS[viewer])) {
    const { state, route } = resolve(viewer, fill(address));
    await act(async () => stack.dispatch(CommonActions.reset(state)));
    if (!screen.UNSAFE_queryByType(route.screen)?.findAllByType(Screen).length) broken.push(name);
  }
  expect(broken).toEqual([]);
});

test('Create Institute mounts for someone with no institute', async () => {
  const { api, tutorId } = seedClassroom();
  const app = await mountApp(api, { as: TUTOR });
  await app.setOnline(false);
  api.do('member.remove', { memberId: tutorId });
  await app.setOnline(true);
  expect(await screen.findByLabelText('Institute name', {}, { timeout: 30_000 })).toBeOnTheScreen();
});
