import {countCodePoints} from './countCodePoints';

export interface TextRule {
  minLength: number;
  maxLength: number;
}

/** In code points, after trimming. A test compares them with the OpenAPI file. */
export const TEXT_RULES = {
  restroomName: {minLength: 0, maxLength: 80},
  hours: {minLength: 0, maxLength: 120},
  accessNote: {minLength: 0, maxLength: 280},
  note: {minLength: 1, maxLength: 500},
  story: {minLength: 10, maxLength: 1000},
  displayName: {minLength: 3, maxLength: 24},
} satisfies Record<string, TextRule>;

/** Returns true, or a message for the user, as react-hook-form expects. */
export function validateText(
  text: string,
  {minLength, maxLength}: TextRule,
): true | string {
  const length = countCodePoints(text.trim());
  if (length < minLength) {
    return minLength === 1
      ? 'Write something first.'
      : `Use at least ${minLength} characters.`;
  }
  return length > maxLength ? `Keep it to ${maxLength} characters.` : true;
}
