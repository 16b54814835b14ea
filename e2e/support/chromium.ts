import type {LaunchOptions} from '@playwright/test';
import which from 'which';
import '../../dev/server/environment';

const programs = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ||
    programs.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!found) {
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return found;
}

export function chromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      // The map needs WebGL, with or without a graphics card.
      '--use-gl=angle',
      '--use-angle=swiftshader-webgl',
      '--enable-unsafe-swiftshader',
    ],
  };
}
