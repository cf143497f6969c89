export const print = {
  title: 'Print',
  menu: 'Printing',
  needsConnection: 'Printing needs a connection.',
  saved: 'Saved as a PDF. Open it to print.',
  paper: {
    title: 'Paper for claim slips',
    help: 'Remembered on this device',
    sheet: 'A4 or Letter',
    roll: '80 mm roll',
  },
  slip: {
    title: 'Claim slip',
    help: 'For the customer, with your terms and a code to follow the repair',
    action: 'Print slip',
    file: 'Claim slip {{reference}}',
    failed: 'The slip wasn’t printed. Choose Print on the repair to try again.',
  },
  tag: {
    title: 'Device tag',
    help: 'A 62 mm label. Scan it to open this repair',
    action: 'Print tag',
    file: 'Tag {{reference}}',
  },
  poster: {
    action: 'Print a poster',
    help: 'With a QR code that leads to your page',
    unapproved: 'Its QR code works once your shop is approved',
    file: 'Poster for {{shop}}',
  },
} as const;

export const receipt = {
  save: 'Save receipt',
  print: 'Print receipt',
  file: 'Receipt {{number}} {{reference}}',
} as const;

export const scan = {
  title: 'Scan a tag',
  help: 'Point the camera at a tag or a claim slip.',
  reference: 'Or type the reference',
  referenceHint: 'A USB or Bluetooth scanner can type here too.',
  open: 'Open repair',
  closeFirst: 'Close this first, then scan again.',
  notFound: 'No repair found',
  home: 'Go to the start',
  camera: {
    denied: {
      title: 'The camera isn’t allowed',
      text: 'Allow it for Mendlane in your settings, or type the reference below.',
    },
    unavailable: {
      title: 'The camera didn’t start',
      text: 'There may be none, or another app has it. You can type the reference below.',
    },
    retry: 'Try the camera again',
  },
} as const;
