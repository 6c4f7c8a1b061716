import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { palette } from "../lib/tokens";
import { launchOptions } from "./chromium";
import { runCommand } from "./runner/command";

// Android may crop an adaptive icon to a circle 61% as wide as the picture.
const pictures = [
  { name: "icon", pixels: 1024, sealPercent: 78, ground: palette.page },
  { name: "adaptive-icon", pixels: 1024, sealPercent: 54 },
  { name: "adaptive-icon-monochrome", pixels: 1024, sealPercent: 54, filter: "brightness(0)" },
  { name: "splash", pixels: 1024 },
  { name: "seal", pixels: 192 },
  // Android draws only its alpha channel, and expects white.
  { name: "notification-icon", pixels: 96, filter: "brightness(0) invert(1)" },
  { name: "favicon", pixels: 48 },
];

runCommand(async () => {
  const seal = readFileSync("assets/seal.svg", "utf8");
  const browser = await chromium.launch(launchOptions);
  for (const { name, pixels, sealPercent = 100, ground = "none", filter = "none" } of pictures) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`<style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${ground} }
      svg { width: ${sealPercent}vw; filter: ${filter} }
    </style>${seal}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
