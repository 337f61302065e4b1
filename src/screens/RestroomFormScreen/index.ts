export {RestroomFormScreen} from './RestroomFormScreen';
