export { RemindersScreen as default } from '../../../components/settings/RemindersScreen';
