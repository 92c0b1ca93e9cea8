import { html } from "./html";

test("escapes every character that is special in content or in a quoted attribute", () => {
  expect(html`${`<b title="'">&amp;`}`.toString()).toBe("&lt;b title=&quot;&#39;&quot;&gt;&amp;amp;");
});

test("escapes a nested template once", () => {
  expect(html`<p>${html`<b>${"&"}</b>`}</p>`.toString()).toBe("<p><b>&amp;</b></p>");
});

test("escapes and concatenates the items of an array", () => {
  expect(html`${["<", [html`<br />`, ">"]]}`.toString()).toBe("&lt;<br />&gt;");
});

test("renders zero, but not false or null", () => {
  expect(html`${0}${false}${null}`.toString()).toBe("0");
});
