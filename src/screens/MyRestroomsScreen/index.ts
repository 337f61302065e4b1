export {MyRestroomsScreen} from './MyRestroomsScreen';
