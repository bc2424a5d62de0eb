export { MemberTabs as default } from '../../../components/app/MemberTabs';
