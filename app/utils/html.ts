import { escapeXml } from "./escapeXml";

/** Markup that `html` inserts unchanged. Only `html` and generators that escape their input may create it. */
export interface Html {
  readonly markup: string;
}

/** `false` and `undefined` render nothing, which suits conditional content. */
export type HtmlContent = Html | string | number | false | undefined | readonly HtmlContent[];

function toMarkup(content: HtmlContent): string {
  if (content === false || content === undefined) return "";
  if (typeof content !== "object") return escapeXml(String(content));
  return "markup" in content ? content.markup : content.map(toMarkup).join("");
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(contents[index])).join("") };
}

/** Renders users' text with its line breaks. */
export function renderLines(text: string): HtmlContent {
  return text
    .trim()
    .split(/\r?\n/)
    .map((line, index) => [index > 0 && html`<br />`, line]);
}
