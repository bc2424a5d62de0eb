export { TargetsScreen as default } from '../../../components/settings/TargetsScreen';
