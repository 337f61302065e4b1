export {MyStoriesScreen} from './MyStoriesScreen';
