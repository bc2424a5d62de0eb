export { SavedRepliesScreen as default } from '../../../components/coachConsole/SavedRepliesScreen';
