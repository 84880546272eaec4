export const settings = {
  sound: {
    title: 'Sound',
    toggle: 'Sound and speech',
    description: 'Reads cards aloud and plays feedback sounds',
    test: 'Test the voice',
    testDescription: 'Hear nothing? Check the volume, and that this device has a voice installed.',
    testPhrase: 'Hello! This is how the cards will sound.',
  },
  textSize: {
    title: 'Text size',
    footnote: "Adds to your device's own text size, up to 200%.",
    previewLabel: 'Banana',
    previewQuestion: 'Where does it go?',
  },
  appearance: 'Appearance',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Device language' },
  reduceMotion: 'Reduce motion',
  reduceMotionDescription: 'Turns animations off',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    privacyTitle: 'Your data stays with you',
    privacy:
      'No accounts, no tracking, no ads and nothing to buy, ever. Pictures and results leave this device only when you share them.',
  },
} as const;
