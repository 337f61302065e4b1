import {GoNowSheet} from '@/modals/GoNowSheet';
import {LocationNeededSheet} from '@/modals/LocationNeededSheet';

import type {MapScreenModel} from '../hooks/useMapScreen';

export function SheetsSection({model}: {model: MapScreenModel}) {
  const {actions, layout, listView, sheets} = model;
  return (
    <>
      <GoNowSheet
        confirmation={
          sheets.confirmation && {
            ...sheets.confirmation,
            onOpenDetail: restroom => {
              sheets.closeSheet();
              actions.openRestroom(restroom);
            },
          }
        }
        onContentLayout={layout.onSheetContentLayout}
        onClose={sheets.closeSheet}
      />
      <LocationNeededSheet
        failure={sheets.locationFailure}
        onSearch={() => {
          sheets.closeSheet();
          listView.searchFieldRef.current?.focus();
        }}
        onClose={sheets.closeSheet}
      />
    </>
  );
}
