import {Platform} from 'react-native';

import {listStringLiterals} from './listStringLiterals';
import {selectNativeClasses} from './selectNativeClasses';

test('tells native classes from browser-only and unknown ones', () => {
  const nativeClasses = ['flex-row', 'bg-surface', 'active:opacity-70'];
  const otherClasses = [
    'grid',
    'fixed',
    'cursor-pointer',
    'space-x-2',
    'bg-red',
  ];

  const selected = selectNativeClasses(
    [...nativeClasses, ...otherClasses],
    Platform.OS,
  );

  expect([...selected]).toEqual(nativeClasses);
});

test('every class in src/ has a native style', () => {
  const literals = listStringLiterals('src');
  const nativeClasses = selectNativeClasses(
    literals.flatMap(literal => literal.words),
    Platform.OS,
  );

  // A string outside `className`, such as a variant table's, counts if it holds a class.
  const classLists = literals.filter(
    ({words, isInClassContext}) =>
      isInClassContext ||
      words.some(word => word.includes('-') && nativeClasses.has(word)),
  );
  const unstyledClasses = classLists.flatMap(({filename, words}) =>
    words
      .filter(word => !nativeClasses.has(word))
      .map(word => `${filename}: ${word}`),
  );

  expect(classLists.length).toBeGreaterThan(0);
  expect(unstyledClasses).toEqual([]);
});
