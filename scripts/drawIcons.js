// Redraws every app icon and splash picture from assets/appIcon/plume.svg.
const fs = require('node:fs');
const path = require('node:path');

const {chromium} = require('@playwright/test');

const {launchOptions} = require('./chromium');
const {ROOT, main} = require('./run');

const SKY = '#3fb9f2';
const RES = 'android/app/src/main/res';
const XCASSETS = 'ios/GeyserActivityTracker/Images.xcassets';

/** The drawing is Android's adaptive square. Pictures with no mask around them crop its margin. */
const SQUARE = 108;
const PICTURES = [
  {file: `${XCASSETS}/AppIcon.appiconset/AppIcon.png`, size: 1024, margin: 17},
  {
    file: `${XCASSETS}/Plume.imageset/Plume.png`,
    size: 648,
    margin: 0,
    clear: true,
  },
  {file: `${RES}/mipmap-xxxhdpi/ic_launcher.png`, size: 192, margin: 17},
  {file: 'public/icons/icon-192.png', size: 192, margin: 17},
  {file: 'public/icons/icon-512.png', size: 512, margin: 13},
];
const VECTORS = [
  {file: `${RES}/drawable/plume.xml`, size: 108, margin: 0},
  // Android draws a notification's icon from its shape alone.
  {
    file: `${RES}/drawable/ic_notification.xml`,
    size: 24,
    margin: 24,
    fill: '#ffffff',
  },
];

const drawing = fs.readFileSync(
  path.join(ROOT, 'assets/appIcon/plume.svg'),
  'utf8',
);

function vectorDrawable({size, margin, fill}) {
  const side = SQUARE - 2 * margin;
  const paths = [...drawing.matchAll(/<path fill="(.+?)" d="(.+?)"/g)].map(
    ([, colour, shape]) =>
      `    <path android:fillColor="${fill ?? colour}" android:pathData="${shape}"/>`,
  );
  return `<!-- Made by scripts/drawIcons.js -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
  <group android:translateX="${-margin}" android:translateY="${-margin}">
${paths.join('\n')}
  </group>
</vector>
`;
}

async function render(page, {file, size, margin, clear = false}) {
  const side = SQUARE - 2 * margin;
  const cropped = drawing.replace(
    /viewBox=".+?"/,
    `viewBox="${margin} ${margin} ${side} ${side}"`,
  );
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<body style="margin:0;background:${clear ? 'none' : SKY}">${cropped}`,
  );
  await page.screenshot({path: path.join(ROOT, file), omitBackground: clear});
}

main(async () => {
  for (const vector of VECTORS) {
    fs.writeFileSync(path.join(ROOT, vector.file), vectorDrawable(vector));
  }
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) {
      await render(page, picture);
    }
  } finally {
    await browser.close();
  }
});
