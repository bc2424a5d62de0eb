export { CoachLayout as default } from '../../components/coachConsole/CoachLayout';

/** A deep link opens its screen above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };
