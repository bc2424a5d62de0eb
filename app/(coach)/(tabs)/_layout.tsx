export { CoachTabs as default } from '../../../components/coachConsole/CoachTabs';
