/** Markup produced by the `html` tag. */
export interface Html {
  readonly markup: string;
}

/** A string is text. `false` and `null` render nothing. */
export type HtmlValue = string | number | false | null | Html | readonly HtmlValue[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function renderValue(value: HtmlValue): string {
  if (value === false || value === null) {
    return '';
  }
  if (typeof value !== 'object') {
    return String(value).replace(SPECIAL_CHARACTERS, character => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string, so only source literals become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.reduce(
      (markup, literal, index) => markup + renderValue(values[index - 1] ?? null) + literal,
    ),
  };
}
