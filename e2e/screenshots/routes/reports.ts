import type { RouteDeclaration, RouteGroup } from '../../support/routeDeclaration';

/** Presses the button in the states where it shows its progress or its failure. */
function createSubmitStep(name: string): RouteDeclaration['prepareScreen'] {
  return async (page, state) => {
    if (state === 'loading' || state === 'error') await page.getByRole('button', { name }).click();
  };
}

export const REPORTS_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      {
        name: 'index',
        file: '(member)/reports/index',
        path: '/reports',
        prepareScreen: createSubmitStep('Create and share PDF'),
      },
      {
        name: 'export',
        file: '(member)/reports/export',
        path: '/reports/export',
        prepareScreen: createSubmitStep('Export as CSV'),
      },
    ],
  },
];
