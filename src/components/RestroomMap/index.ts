export {RestroomMap} from './RestroomMap';
