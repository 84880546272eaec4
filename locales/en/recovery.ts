export const recovery = {
  errors: {
    writeFailed: "That couldn't be saved. Nothing has been changed. Please try again.",
    diskFull:
      "That couldn't be saved because this device is full. Free up some space, then try again.",
    valueTooLarge:
      "That couldn't be saved because your library is full. Delete some cards or categories you no longer use, then try again.",
    readFailed:
      "Your saved work couldn't be read, so nothing can be changed for now. Close Cubby Sort and open it again.",
    newerVersion:
      'Your work was saved by a newer version of Cubby Sort. Update the app to change it.',
    lockLost: "That couldn't be saved because Cubby Sort is open in another window.",
  },
} as const;
