export {NoteFormScreen} from './NoteFormScreen';
