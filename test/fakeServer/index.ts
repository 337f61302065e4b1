export {FakeApiError} from './FakeApiError';
export {FakeServer} from './FakeServer';
export {buildTokenPair} from './accountHandlers';
