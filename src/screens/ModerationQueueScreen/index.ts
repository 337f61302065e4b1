export {ModerationQueueScreen} from './ModerationQueueScreen';
