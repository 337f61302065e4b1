import {writeIcons} from './icons.mjs';
import {writeMarkers} from './markers.mjs';

await writeIcons();
await writeMarkers();
