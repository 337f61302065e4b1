export {TrackScreen} from './TrackScreen';
