/** Markup in which every interpolated string has been escaped. */
export interface Html {
  readonly markup: string;
}

export type HtmlContent = string | Html | HtmlContent[];

function escapeText(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

function serializeContent(content: HtmlContent): string {
  if (typeof content === 'string') return escapeText(content);
  return Array.isArray(content) ? content.map(serializeContent).join('') : content.markup;
}

/** Template tag that escapes interpolated strings and inserts nested `Html` unchanged. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return {
    markup: literals
      .map((literal, index) => literal + serializeContent(contents[index] ?? ''))
      .join(''),
  };
}
