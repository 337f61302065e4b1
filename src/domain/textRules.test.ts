import openapi from '../../server/openapi.json';
import {TEXT_RULES, validateText} from './textRules';

describe('TEXT_RULES', () => {
  test.each([
    ['restroomName', 'RestroomCreate', 'name'],
    ['hours', 'RestroomCreate', 'hours'],
    ['accessNote', 'RestroomCreate', 'accessNote'],
    ['note', 'NoteCreate', 'text'],
    ['story', 'StoryCreate', 'text'],
    ['displayName', 'MeUpdate', 'displayName'],
  ])('%s equals the limits of %s.%s', (ruleName, schemaName, fieldName) => {
    const field = openapi.components.schemas[schemaName].properties[fieldName];
    const {minLength = 0, maxLength} = field.anyOf?.[0] ?? field;

    expect(TEXT_RULES[ruleName]).toEqual({minLength, maxLength});
  });
});

describe('validateText', () => {
  const rule = {minLength: 2, maxLength: 3};

  test('counts an emoji once', () => {
    expect(validateText('🚻🚻🚻', rule)).toBe(true);
  });

  test('does not count surrounding whitespace', () => {
    expect(validateText('  a \n', rule)).toBe('Use at least 2 characters.');
  });

  test('names the limit that the text exceeds', () => {
    expect(validateText('abcd', rule)).toBe('Keep it to 3 characters.');
  });
});
