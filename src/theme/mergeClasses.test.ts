import {mergeClasses} from './mergeClasses';

test.each(['text-body', 'text-[16px]'])(
  'keeps the size %s beside a text colour',
  sizeClass => {
    expect(mergeClasses(sizeClass, 'text-danger')).toBe(
      `${sizeClass} text-danger`,
    );
  },
);

test.each([
  ['text-body', 'text-title'],
  ['text-text-primary', 'text-primary'],
  ['font-regular', 'font-bold'],
  ['rounded-badge', 'rounded-full'],
])('replaces %s with %s', (earlierClass, laterClass) => {
  expect(mergeClasses(earlierClass, laterClass)).toBe(laterClass);
});
