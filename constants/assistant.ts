/** The limit of a chat message and of a text to translate, in code points. */
export const MAX_ASSISTANT_TEXT_LENGTH = 2000;
