export const privacy = {
  title: 'Privacy',
  help: 'What we collect, and who sees it',
  link: 'Privacy and your data',
  heading: 'Only what a repair needs',
  summary: 'No adverts and no tracking. Everything travels encrypted.',
  collected: 'What we collect',
  account: {
    title: 'Your account',
    text: 'Your name, e-mail address and, if you give it, phone number. Earlier ones are kept only so that deleting your data finds them. Also the name of each device you’re signed in on, and when it was last used.',
  },
  repairs: {
    title: 'Your repairs',
    text: 'Your devices and their serial numbers, earlier ones too, the repairs you add, the faults you describe, your photos and messages, and each step and price. A copy stays on this device until you sign out.',
  },
  business: {
    title: 'Your shop, if you work at one',
    text: 'Its details, which every customer can see, its team, and what you write on its repairs. Your team sees your name and e-mail address. Customers see your name on what you write.',
  },
  location: {
    title: 'Your location, if you allow it',
    text: 'It’s rounded to about 100 metres on your device, then sent to find shops nearby. We never store or log it.',
  },
  seenBy: 'Who else sees what',
  shops: {
    title: 'Shops you book with',
    text: 'Their team sees your name, your phone number and that repair, and can keep its own notes on it. They don’t see your e-mail address, your location or repairs at other shops.',
  },
  reviews: {
    title: 'Anyone, if you write a review',
    text: 'It shows your stars, your words, your first name, the month, the kind of device and the service. You can edit or remove it at any time.',
  },
  buyers: {
    title: 'Anyone with a link that you share',
    text: 'They see that device’s repairs and the end of its serial number, but not your name, prices, messages or photos. You can revoke a link at any time.',
  },
  maps: {
    title: 'The map provider',
    text: 'On a phone, Apple or Google draws the map and sees the area on screen, which may be where you are. In a browser the map is our own. Directions pass a shop’s address or pin to your maps app.',
  },
  scanner: {
    title: 'The tag scanner on Android',
    text: 'When shop staff scan a tag, Google’s ML Kit reads it on the phone. Google gets figures on the phone and on how the scanner performed: never the picture or the code.',
  },
  crashes: {
    title: 'Crash reports',
    text: 'When the phone app fails, Google’s Firebase Crashlytics gets the error, the phone’s model and system, and an installation id. Of you it gets your user id only: never your name or anything you typed.',
  },
  mail: {
    title: 'Our mail provider',
    text: 'It carries sign-in codes and repair updates to your address. You can turn updates off in Profile.',
  },
  deleting: 'If you delete your data',
  choices: 'Your choices',
};

export const myData = {
  title: 'Your data',
  download: 'Download my data',
  downloadHelp: 'All we keep about you, in one ZIP file',
  preparing: 'Gathering your data…',
};
