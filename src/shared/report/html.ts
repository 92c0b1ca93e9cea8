/** Markup in which every interpolated value is escaped. The class is not exported, so only `html` creates one. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

/** False and null render nothing, as in JSX. */
type HtmlValue = Html | string | number | false | null | HtmlValue[];

const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null) {
    return "";
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join("");
  }
  const text = value.toString();
  return value instanceof Html ? text : text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes its values, for element content and quoted attributes. Prettier formats it by name. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.map((literal, index) => literal + serializeValue(values[index] ?? null)).join(""));
}
