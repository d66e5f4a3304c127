// Renders the images in assets/ from the mark. Usage: npx tsx dev/scripts/render-app-icons.ts
import path from "node:path";
import sharp, { type Sharp } from "sharp";
import { CENTER_RADIUS, MARK_COLORS, PETAL_ANGLES, PETAL_PATH, RING_RADIUS } from "@/theme/mark";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets");
const ICON_SIZE_PX = 1024;
const NOTIFICATION_ICON_SIZE_PX = 96;
const ICON_MARK_SCALE = 0.7;
// An Android launcher shows only the central 72 of an adaptive icon's 108 dp.
const ADAPTIVE_MARK_SCALE = (ICON_MARK_SCALE * 72) / 108;

const PETALS = PETAL_ANGLES.map(
  (angle) => `<path d="${PETAL_PATH}" transform="rotate(${angle} 50 50)"/>`,
).join("");

const COLOR_MARK = `
  <g fill="${MARK_COLORS.petal}">${PETALS}</g>
  ${drawCircle(RING_RADIUS, MARK_COLORS.ring)}
  ${drawCircle(CENTER_RADIUS, MARK_COLORS.center)}`;

// Android tints these icons and reads only their alpha channel, so the ring is transparent.
const MONOCHROME_MARK = `
  <mask id="ring">${drawCircle(50, "white")}${drawCircle(RING_RADIUS, "black")}</mask>
  <g fill="white" mask="url(#ring)">${PETALS}</g>
  ${drawCircle(CENTER_RADIUS, "white")}`;

const BACKGROUND = `
  <rect width="100" height="100" fill="#0B0E1A"/>
  ${drawCornerGradient(0, "#3E52A8")}
  ${drawCornerGradient(1, "#6A4FAE")}`;

function drawCircle(radius: number, color: string): string {
  return `<circle cx="50" cy="50" r="${radius}" fill="${color}"/>`;
}

function drawCornerGradient(centerX: number, color: string): string {
  return `
    <radialGradient id="corner-${centerX}" cx="${centerX}" cy="0" r="1.1">
      <stop stop-color="${color}" stop-opacity="0.6"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <rect width="100" height="100" fill="url(#corner-${centerX})"/>`;
}

function scaleMark(mark: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark}</g>`;
}

function renderSvg(content: string, sizePx: number = ICON_SIZE_PX): Sharp {
  const attributes = `width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`),
  );
}

async function renderAppIcons(): Promise<void> {
  const imagesByFileName = {
    // The App Store rejects an icon that has an alpha channel.
    "icon.png": renderSvg(BACKGROUND + scaleMark(COLOR_MARK, ICON_MARK_SCALE)).removeAlpha(),
    "adaptive-icon-background.png": renderSvg(BACKGROUND),
    "adaptive-icon-foreground.png": renderSvg(scaleMark(COLOR_MARK, ADAPTIVE_MARK_SCALE)),
    "adaptive-icon-monochrome.png": renderSvg(scaleMark(MONOCHROME_MARK, ADAPTIVE_MARK_SCALE)),
    "notification-icon.png": renderSvg(MONOCHROME_MARK, NOTIFICATION_ICON_SIZE_PX),
    "splash-icon.png": renderSvg(COLOR_MARK),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void renderAppIcons();
