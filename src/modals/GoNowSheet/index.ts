export {GoNowSheet} from './GoNowSheet';
