export const recovery = {
  retry: 'Retry',
  unreadable: {
    title: "Your saved work couldn't be opened",
    message:
      'Nothing has been deleted. To keep it safe, Cubby Sort will not save anything until it opens.',
    retryFailed:
      "It still won't open. Check that this device has free space, then close Cubby Sort and open it again.",
    openReadOnly: 'Continue without saving',
  },
  readOnly: {
    title: 'Saving is switched off',
    message:
      "Your saved work couldn't be opened, so some of it may be missing here. Changes and results won't be saved.",
  },
  newerVersion: {
    title: 'Update Cubby Sort to carry on',
    message:
      'Your work was saved by a newer version. Nothing has been changed, and it will all be here after you update the app.',
  },
  openElsewhere: {
    title: 'Cubby Sort is open in another window',
    message:
      'It works in one window at a time, to keep your work safe. Save anything you are editing there before you switch.',
    takeOver: 'Use it here',
  },
  renderError: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. Everything you saved is safe.",
    restart: 'Back to Home',
  },
  snapshotRestored: {
    title: 'Your work was restored',
    message:
      "This device's saved data was lost or damaged, so Cubby Sort used its automatic copy. Check your most recent changes.",
  },
  collectionsReset: {
    title: 'Some of your saved work was damaged',
    message:
      'Cubby Sort opened the rest. If you have a backup, choose “Import a file” to bring back what is missing. If you use a PIN, check in Settings that it is still set.',
  },
  deleteDamagedData: {
    title: 'Delete the damaged work?',
    message:
      'Closing this notice deletes what could not be opened, with its pictures and recordings. After that, only a backup can bring them back.',
  },
  unreadableSessions: {
    title_one: "{{count}} session couldn't be read",
    title_other: "{{count}} sessions couldn't be read",
    message: 'All your other results are there.',
  },
  undo: {
    action: 'Undo',
    region: 'Last change',
    announcement: '{{message}}. Undo is at the bottom of the screen.',
    done: 'Undone',
  },
  errors: {
    writeFailed: "That couldn't be saved. Nothing has been changed. Please try again.",
    diskFull:
      "That couldn't be saved because this device is full. Free up some space, then try again.",
    valueTooLarge:
      "That couldn't be saved because your library is full. Delete some cards or categories you no longer use, then try again.",
    readFailed:
      "Your saved work couldn't be opened, so nothing can be saved for now. Close Cubby Sort and open it again.",
    newerVersion:
      'Your work was saved by a newer version of Cubby Sort. Update the app to change it.',
    lockLost: "That couldn't be saved because Cubby Sort is open in another window.",
  },
} as const;
