export { SummaryScreen as default } from '../../../components/lessons/SummaryScreen';
