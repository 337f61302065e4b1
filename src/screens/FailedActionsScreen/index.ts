export {FailedActionsScreen} from './FailedActionsScreen';
