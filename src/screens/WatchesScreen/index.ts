export {WatchesScreen} from './WatchesScreen';
