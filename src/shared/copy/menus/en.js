export default {
  title: 'Menu scan',
  start: {
    title: 'Photograph one page of the menu',
    text: 'Hold it flat, in good light, and fill the frame. You get its dishes ranked for you, with what to ask the waiter.',
  },
  camera: 'Take a photo',
  retake: 'Retake photo',
  library: 'Choose from library',
  privacy: 'The photo is erased from the server as soon as it has been read.',
  openSettings: 'Open settings',
  offline: { title: 'You are offline', text: 'Reading a menu needs a connection. Food search still works.' },
  sending: { title: 'Sending the photo', text: 'Step 1 of 2' },
  reading: {
    title: 'Reading the menu',
    text: 'Step 2 of 2. You can leave this screen and come back.',
    offline: 'The result will arrive when you are online again.',
  },
  notSent: 'The photo was not sent',
  problem: {
    unreadable: {
      title: 'No menu could be read',
      text: 'Hold the page flat, in good light, and fill the frame with the dishes.',
    },
    unsupported_language: {
      title: 'This language cannot be read here',
      text: 'This server reads menus in English, Romanian, German, Italian, French and Spanish. If it is one of those, try a sharper photo.',
    },
    notAnImage: {
      title: 'That file is not an image that can be opened',
      text: 'Choose a JPEG or PNG, or take a photo.',
    },
    cameraDenied: {
      title: 'The camera is not allowed',
      text: 'Allow it in the settings, or choose a photo from your library.',
    },
    cameraFailed: { title: 'The camera gave no photo', text: 'Try again, or choose a photo from your library.' },
  },
  found_one: '{{count}} dish found',
  found_other: '{{count}} dishes, best for you first',
  newScan: 'New scan',
  guidance: 'Guidance only',
  confirm: 'Menus leave ingredients out and a scan can miss words, so always confirm with the waiter.',
  noneSafe:
    'Nothing here is clearly safe for you. Menus leave ingredients out and a scan can miss words, so always confirm with the waiter.',
  group: {
    best: 'Best to order',
    closest: 'Closest to what suits you',
    safe: 'Safe for you',
    moderate: 'In moderation',
    unknown: 'Ask first',
    avoid: 'Better avoided',
  },
  allergenCodes:
    'A scan can miss or misread a menu’s allergen numbers and letters, and reads no symbols. Check them yourself, and tell the waiter of your allergy.',
  onlyClosest:
    'Each dish that could be worked out keeps a food to avoid, or holds an allergen of yours. These keep the fewest.',
  noDishes: { title: 'No dishes on this page', text: 'It seems to list only drinks. Scan a page with food on it.' },
  withChanges: 'With changes: {{verdict}}',
  foods: {
    label: 'Foods to log',
    hint: '“?” means it is not plainly printed. Tap a food to take it out or put it in.',
    unsure: '{{name}}, not certain',
    edit: 'Change the foods or time',
  },
  askWaiter: 'Ask the waiter',
  add: 'Add to journal',
  added: 'Added to today: {{name}}',
  removed: 'Removed from your journal: {{name}}',
};
