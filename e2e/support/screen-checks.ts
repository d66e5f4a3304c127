import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

export async function waitForAssets(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    // A lazy image outside the viewport never starts to load.
    const visibleImages = [...document.images].filter((image) => {
      const { top, bottom } = image.getBoundingClientRect();
      return bottom > 0 && top < window.innerHeight;
    });
    return document.fonts.status === "loaded" && visibleImages.every((image) => image.complete);
  });
}

/** Describes each element for which axe reports a serious or critical violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode runs axe in the page itself. The default opens a second page, which takes the focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web removes the dialog role of a sheet that another sheet covers.
    .exclude("[aria-modal]:not([role])")
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Describes each text or control that crosses a side of the viewport, and each text that is wider
 * than its box. The content of a horizontal scroll view or of a box with an ellipsis overflows by
 * design, and a swiped row crosses the left side.
 */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const CONTROL_SELECTOR = "input, textarea, button, [role=button]";
    const viewportWidth = document.documentElement.clientWidth;

    function hasOwnText(element: Element): boolean {
      return [...element.childNodes].some(
        (node) => node instanceof Text && node.data.trim() !== "",
      );
    }

    function isShown(element: Element): boolean {
      const isVisible = element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      });
      return isVisible && !element.closest("[aria-hidden=true], [inert]");
    }

    function listAncestors({ parentElement }: Element): HTMLElement[] {
      return parentElement ? [parentElement, ...listAncestors(parentElement)] : [];
    }

    function allowsWideContent(element: Element): boolean {
      const { overflowX, textOverflow } = getComputedStyle(element);
      return overflowX === "auto" || overflowX === "scroll" || textOverflow === "ellipsis";
    }

    function isSwipedRow(element: HTMLElement): boolean {
      const container = element.offsetParent;
      const isMovedLeft = new DOMMatrix(getComputedStyle(element).transform).e < 0;
      return (
        isMovedLeft &&
        container?.clientWidth === element.offsetWidth &&
        getComputedStyle(container).overflowX === "hidden"
      );
    }

    function crossesEdge(element: Element, edgeX: number): boolean {
      const { left, right } = element.getBoundingClientRect();
      return left < edgeX - TOLERANCE_PX && right > edgeX + TOLERANCE_PX;
    }

    function isOverflowing(element: Element): boolean {
      const ancestors = listAncestors(element);
      if (ancestors.some(allowsWideContent)) return false;
      if (crossesEdge(element, viewportWidth)) return true;
      if (crossesEdge(element, 0) && !ancestors.some(isSwipedRow)) return true;

      const hasWideContent = element.scrollWidth > element.clientWidth + TOLERANCE_PX;
      return hasOwnText(element) && hasWideContent && !allowsWideContent(element);
    }

    const descriptions = [...document.body.querySelectorAll("*")]
      .filter((element) => hasOwnText(element) || element.matches(CONTROL_SELECTOR))
      .filter((element) => isShown(element) && isOverflowing(element))
      .map(
        (element) =>
          `<${element.localName}> ${element.ariaLabel ?? element.textContent?.slice(0, 80)}`,
      );
    const pageWidth = document.documentElement.scrollWidth;
    return pageWidth > viewportWidth
      ? [`The page is ${pageWidth} px wide.`, ...descriptions]
      : descriptions;
  });
}
