import { requiredText } from '@pahiya/core/fields';

export const reason = requiredText(300).describe('Why, for the action log');
