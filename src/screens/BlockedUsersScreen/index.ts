export {BlockedUsersScreen} from './BlockedUsersScreen';
