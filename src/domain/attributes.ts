import type {RestroomDetail} from '@/api/generated';

export type AttributeName = RestroomDetail['visitorReportedAttributes'][number];

export const ATTRIBUTE_VALUE_LABELS = {
  yes: 'Yes',
  no: 'No',
  free: 'Free',
  paid: 'Paid',
  unknown: 'Unknown',
};

export const WHEELCHAIR_EXPLANATION =
  'Yes means no steps on the way in, a wide door, room to turn, and grab bars.';
