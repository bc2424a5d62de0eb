export { UnitsScreen as default } from '../../../components/settings/UnitsScreen';
