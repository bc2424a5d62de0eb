import type { RouteGroup } from '../../support/routeDeclaration';

import { ACCOUNTS_ROUTE_GROUPS } from './accounts';
import { CHAT_ROUTE_GROUPS } from './chat';
import { COACH_CONSOLE_ROUTE_GROUPS } from './coachConsole';
import { GLUCOSE_ROUTE_GROUPS } from './glucose';
import { LESSONS_ROUTE_GROUPS } from './lessons';
import { MEDICATIONS_ROUTE_GROUPS } from './medications';
import { NUTRITION_ROUTE_GROUPS } from './nutrition';
import { REPORTS_ROUTE_GROUPS } from './reports';
import { SETTINGS_ROUTE_GROUPS } from './settings';
import { TODAY_ROUTE_GROUPS } from './today';
import { VITALS_ROUTE_GROUPS } from './vitals';

export const ROUTE_GROUPS: Record<string, RouteGroup[]> = {
  accounts: ACCOUNTS_ROUTE_GROUPS,
  chat: CHAT_ROUTE_GROUPS,
  coachConsole: COACH_CONSOLE_ROUTE_GROUPS,
  glucose: GLUCOSE_ROUTE_GROUPS,
  lessons: LESSONS_ROUTE_GROUPS,
  medications: MEDICATIONS_ROUTE_GROUPS,
  nutrition: NUTRITION_ROUTE_GROUPS,
  reports: REPORTS_ROUTE_GROUPS,
  settings: SETTINGS_ROUTE_GROUPS,
  today: TODAY_ROUTE_GROUPS,
  vitals: VITALS_ROUTE_GROUPS,
};
