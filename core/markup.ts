const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Text that is already HTML. Anything else is escaped on its way into a template. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | number | false | null | Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.reduce<string>((source, item) => source + sourceOf(item), '');
  if (part === false || part === null) return '';
  return String(part).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag. `false` and `null` leave nothing. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(
    literals.reduce((source, literal, at) => source + sourceOf(parts[at - 1] ?? null) + literal),
  );
}

/** Typed text with its line breaks, but never enough empty lines in a row to fill a page. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
}
