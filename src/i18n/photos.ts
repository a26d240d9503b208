export const photoStrings = {
  photo: 'Photo',
  camera: 'Camera',
  library: 'Library',
  limitHint: (maxCount: number): string => `Up to ${maxCount} photos`,
  view: (position: number): string => `View photo ${position}`,
  remove: (position: number): string => `Remove photo ${position}`,
  adding: 'Adding photo',
  sourceTitle: 'Add a photo',
  sourceMessage: 'Photos stay on this phone.',
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  cameraDeniedTitle: 'Camera access is off',
  cameraDeniedMessage:
    'Madeworth uses the camera only to photograph your materials and products. Turn it on in your phone’s settings, or choose a photo from your library.',
  libraryDeniedTitle: 'Photo access is off',
  libraryDeniedMessage:
    'Madeworth sees only the photos that you choose. Turn on access in your phone’s settings.',
  openSettings: 'Open phone settings',
  missing: 'This photo is no longer on this phone.',
};
