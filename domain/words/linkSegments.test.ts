import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { splitAtLinks } from "./linkSegments";

const findLinks = (text) => splitAtLinks(text).flatMap(({ link }) => link ?? []);

test("every link in a text is found, without the sentence's punctuation", () => {
  assert.deepEqual(findLinks("See Https://a.example/Quote, or (https://b.example/x?y=1)."), [
    "https://a.example/Quote",
    "https://b.example/x?y=1",
  ]);
});

for (const text of ["http://a.example", "javascript:alert(1)", "https://shop.example@other.example", "https://"]) {
  test(`${text} stays plain text`, () => assert.deepEqual(findLinks(text), []));
}

test("the segments of any text join to that text", () => {
  const part = fc.constantFrom("https://", "a.example", "/x", " ", "\n", ".", "(", ")", '"', "पेन", "\u200e");
  const joinsBack = (parts) =>
    splitAtLinks(parts.join(""))
      .map(({ text }) => text)
      .join("") === parts.join("");

  fc.assert(fc.property(fc.array(part, { maxLength: 12 }), joinsBack), { seed: 1, numRuns: 500 });
});
