import type { ContentLink } from '../api/generated';

export const LINK_ROUTES: Record<ContentLink, string> = {
  today: '/',
  vitals: '/vitals',
  'food-diary': '/nutrition/diary',
  recipes: '/nutrition/meals',
  medications: '/medications',
  reports: '/reports',
  summary: '/lessons/summary',
  'log-glucose': '/glucose/new',
  'log-food': '/nutrition/log',
  'log-activity': '/vitals/activity',
  'guide-lows': '/guides/lows',
  'guide-sick-days': '/guides/sick-days',
  'guide-starting-insulin': '/guides/starting-insulin',
  'guide-travel': '/guides/travel',
  'guide-fasting': '/guides/fasting',
  'guide-your-day': '/guides/your-day',
  'guide-steps-and-activity': '/guides/steps-and-activity',
  'guide-doctor-report': '/guides/doctor-report',
};

export const TAB_LINKS: ContentLink[] = ['today', 'vitals'];
