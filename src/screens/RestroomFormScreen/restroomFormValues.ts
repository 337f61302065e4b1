import type {RestroomFields} from '@/offline/PendingAction';
import type {Coordinates} from '@/services/LocationService';

type TextFieldName = 'name' | 'hours' | 'accessNote';

export type RestroomFormValues = Omit<
  RestroomFields,
  TextFieldName | keyof Coordinates
> &
  Record<TextFieldName, string> & {location: Coordinates | null};

export function createFormValues(
  fields: Partial<RestroomFields>,
): RestroomFormValues {
  const {lat, lng} = fields;
  return {
    location: lat === undefined || lng === undefined ? null : {lat, lng},
    name: fields.name ?? '',
    type: fields.type ?? 'permanent',
    fee: fields.fee ?? 'unknown',
    wheelchair: fields.wheelchair ?? 'unknown',
    changingTable: fields.changingTable ?? 'unknown',
    accessRestriction: fields.accessRestriction ?? 'unknown',
    hours: fields.hours ?? '',
    accessNote: fields.accessNote ?? '',
  };
}

export function convertToFields({
  location,
  ...values
}: RestroomFormValues): RestroomFields {
  if (location === null) {
    throw new Error('location must be set before submission, got null');
  }
  return {
    ...values,
    lat: location.lat,
    lng: location.lng,
    name: values.name.trim() || null,
    hours: values.hours.trim() || null,
    accessNote: values.accessNote.trim() || null,
  };
}

/** Includes each field of `earlierChanges`, which the server may have applied before it failed. */
export function selectChangedFields(
  fields: RestroomFields,
  savedFields: RestroomFields,
  earlierChanges: Partial<RestroomFields>,
): Partial<RestroomFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        name in earlierChanges ||
        value !== savedFields[name as keyof RestroomFields],
    ),
  );
}
