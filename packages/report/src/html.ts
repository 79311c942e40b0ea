/** Markup that is safe to write into a page. Only the `html` tag can make one. */
class Markup {
  constructor(readonly source: string) {}
}
export type Html = Markup;

/** `false` and `undefined` write nothing, so that a template can hold `condition && html`…``. */
export type Content = Html | string | number | false | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (content === undefined || content === false) return '';
  if (typeof content === 'object') return content.map(sourceOf).join('');
  return String(content).replace(/[&<>"']/g, (special) => `&#${special.charCodeAt(0)};`);
}

/** Escapes everything put into it but its own results. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Html {
  return new Markup(String.raw({ raw: literals }, ...contents.map(sourceOf)));
}
