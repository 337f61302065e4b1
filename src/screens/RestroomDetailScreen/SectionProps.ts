import type {RestroomDetail} from '@/api/generated';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import type {RestroomViewer} from '@/offline/applyPendingViewerActions';

export interface SectionProps {
  restroom: KnownRestroom;
  /** Undefined until the server answers, and so while offline. */
  detail: RestroomDetail | undefined;
  viewer: RestroomViewer;
  isOwner: boolean;
}
