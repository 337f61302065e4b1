import {buildRestroom} from '@test/builders';

import {selectPinName} from './pinName';

const STALE = {createdAt: '2020-01-01T00:00:00Z'};

test.each([
  [{}, false, 'permanent'],
  [{type: 'portable'}, false, 'portable'],
  [{...STALE, type: 'portable'}, false, 'stale_portable'],
  [{...STALE, status: 'reportedGone'}, false, 'gone'],
  [{type: 'portable'}, true, 'selected_portable'],
  [STALE, true, 'selected'],
  [{isPending: true}, true, 'pending'],
  [{status: 'reportedGone'}, true, 'gone'],
])('%j, selected %s, draws %s', (fields, isSelected, expected) => {
  expect(selectPinName(buildRestroom(fields), Date.now(), isSelected)).toBe(
    expected,
  );
});
