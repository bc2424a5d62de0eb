export { RegionScreen as default } from '../../../components/settings/ProfileScreens';
