export const images = {
  add: 'Add image',
  change: 'Change',
  crop: 'Crop',
  rotate: 'Rotate',
  remove: 'Remove picture',
  ready: 'Picture ready',
  sources: { photoLibrary: 'Photo library', camera: 'Camera', files: 'Files' },
  photosDenied: 'Allow photo access in Settings to add pictures',
  cameraDenied: 'Allow camera access in Settings to take pictures',
  pickerFailed: "That didn't work. Try again, or add the picture another way.",
  failures: {
    unsupportedFormat:
      "This file isn't a picture that Cubby Sort can open. Use a JPEG, PNG, HEIC, WebP or GIF.",
    tooLarge: 'This picture is over {{megabytes}} MB. Choose a smaller one.',
    tooManyPixels: 'This picture is over {{megapixels}} megapixels. Choose a smaller one.',
    unreadable: "This picture couldn't be read. Try adding it again.",
  },
  cropTitle: 'Crop picture',
  cropEdges: { top: 'Trim top', bottom: 'Trim bottom', left: 'Trim left', right: 'Trim right' },
  cropPercent: '{{percent}}%',
} as const;
