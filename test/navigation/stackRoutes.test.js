import { SCREENS } from '../../e2e/screenshots/screens';
import { STACK_ROUTES } from '../../src/navigation/stackRoutes';

// The demo family cannot open these routes, so e2e/screenshots/settings.spec.js captures them.
const SEPARATELY_CAPTURED_ROUTES = ['AddEmail', 'ConfirmEmail', 'OrphanedDrafts'];

test('every stack route is listed for the screenshots', () => {
  const listedRoutes = [
    ...SCREENS.map(({ routeName }) => routeName),
    ...SEPARATELY_CAPTURED_ROUTES,
  ];

  const unlistedRoutes = Object.keys(STACK_ROUTES).filter((name) => !listedRoutes.includes(name));

  expect(unlistedRoutes).toEqual([]);
});
