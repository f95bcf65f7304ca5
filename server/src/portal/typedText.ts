import { cleanText, markup, type Markup } from '@/core/markup';

/** A paragraph of a user's text, with its line breaks and in its own direction. */
export const typed = (text: string, style = ''): Markup | false =>
  cleanText(text) !== '' && markup`<p class="typed ${style}" dir="auto">${cleanText(text)}</p>`;
