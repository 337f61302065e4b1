export {StoryFormScreen} from './StoryFormScreen';
