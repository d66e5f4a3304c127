import { expect, test } from "@playwright/test";
import { findAccessibilityViolations, findHorizontalOverflow } from "./screen-checks";

const LONG_WORD = "Nahrungsmittelunverträglichkeiten";

function buildPage(body: string): string {
  return `<!doctype html><html lang="en"><title>Test</title><main style="overflow: hidden">${body}</main>`;
}

const OVERFLOW_CASES = [
  {
    name: "reports text that crosses the viewport's edge",
    style: "margin-left: 300px; width: 400px",
    expected: [`<p> ${LONG_WORD}`],
  },
  {
    name: "reports text that its box clips",
    style: "width: 50px; overflow: hidden",
    expected: [`<p> ${LONG_WORD}`],
  },
  {
    name: "accepts text that ends in an ellipsis",
    style: "width: 50px; overflow: hidden; text-overflow: ellipsis",
    expected: [],
  },
  {
    name: "accepts a horizontal scroll view",
    style: "width: 50px; overflow-x: auto",
    expected: [],
  },
  {
    name: "accepts a row that is swiped to the left",
    style: "transform: translateX(-64px)",
    expected: [],
  },
];

for (const { name, style, expected } of OVERFLOW_CASES) {
  test(name, async ({ page }) => {
    await page.setContent(buildPage(`<p style="${style}">${LONG_WORD}</p>`));

    expect(await findHorizontalOverflow(page)).toEqual(expected);
  });
}

test("reports a button without a label", async ({ page }) => {
  await page.setContent(buildPage("<button></button>"));

  expect(await findAccessibilityViolations(page)).toEqual([expect.stringContaining("button-name")]);
});
