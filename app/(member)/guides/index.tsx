export { GuidesScreen as default } from '../../../components/lessons/GuidesScreen';
