import { html, renderLines } from "./html";

describe("html", () => {
  it("escapes an interpolated string", () => {
    expect(html`<i>${'<b> & "x"'}</i>`.markup).toBe("<i>&#60;b&#62; &#38; &#34;x&#34;</i>");
  });

  it("escapes nested templates once", () => {
    expect(html`<i>${[html`<b>${"&"}</b>`, "&"]}</i>`.markup).toBe("<i><b>&#38;</b>&#38;</i>");
  });

  it("renders zero, but neither false nor undefined", () => {
    expect(html`<i>${0}${false}${undefined}</i>`.markup).toBe("<i>0</i>");
  });
});

describe("renderLines", () => {
  it("keeps line breaks and escapes each line", () => {
    expect(html`${renderLines("a\r\n<")}`.markup).toBe("a<br />&#60;");
  });
});
