import { router } from 'expo-router';

import type { ContentLink } from '../../lib/api/generated';
import { LINK_ROUTES, TAB_LINKS } from '../../lib/lessons/links';

export function openContentLink(link: ContentLink): void {
  // A newer server can name a screen that this version of the app does not have.
  const route = LINK_ROUTES[link] ?? '/';
  // A push from above the tabs would mount a second tab navigator.
  if (TAB_LINKS.includes(link) && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}
