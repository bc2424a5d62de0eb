export { MemberLayout as default } from '../../components/app/MemberLayout';

/** A deep link or notification opens its screen above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };
