export { MembersScreen as default } from '../../../components/coachConsole/MembersScreen';
