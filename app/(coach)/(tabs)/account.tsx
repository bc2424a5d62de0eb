export { CoachSettingsScreen as default } from '../../../components/coachConsole/CoachSettingsScreen';
