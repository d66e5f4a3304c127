import { expect, test } from "@playwright/test";
import { findAccessibilityViolations, findHorizontalOverflow } from "./screen-checks";

const LONG_WORD = "Nahrungsmittelunverträglichkeiten";
const SWIPED_STYLE = "transform: translateX(-64px)";

function buildPage(body: string): string {
  return `<!doctype html><html lang="en"><title>Test</title><main style="position: relative; overflow: hidden">${body}</main>`;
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
    name: "reports a box with an ellipsis that crosses the viewport's edge",
    style: "width: 600px; overflow: hidden; text-overflow: ellipsis",
    expected: [`<p> ${LONG_WORD}`],
  },
  {
    name: "accepts a row that is swiped to the left",
    rowStyle: SWIPED_STYLE,
    expected: [],
  },
  {
    name: "reports clipped text in a swiped row",
    rowStyle: SWIPED_STYLE,
    style: "width: 100px; overflow: hidden",
    expected: [`<p> ${LONG_WORD}`],
  },
  {
    name: "reports text of a swiped row that crosses the right edge",
    rowStyle: SWIPED_STYLE,
    style: "width: 600px",
    expected: [`<p> ${LONG_WORD}`],
  },
  {
    name: "reports a narrow box that is moved across the left edge",
    rowStyle: `${SWIPED_STYLE}; width: 300px`,
    expected: [`<p> ${LONG_WORD}`],
  },
];

for (const { name, rowStyle = "", style = "", expected } of OVERFLOW_CASES) {
  test(name, async ({ page }) => {
    await page.setContent(
      buildPage(`<div style="${rowStyle}"><p style="${style}">${LONG_WORD}</p></div>`),
    );

    expect(await findHorizontalOverflow(page)).toEqual(expected);
  });
}

test("reports a button without a label", async ({ page }) => {
  await page.setContent(buildPage("<button></button>"));

  expect(await findAccessibilityViolations(page)).toEqual([expect.stringContaining("button-name")]);
});
