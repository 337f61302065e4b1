import type {WatchLinkService} from '../WatchLinkService';

/** Metro resolves this to watchLink.ios.ts or watchLink.android.ts. */
export const watchLink: WatchLinkService;
