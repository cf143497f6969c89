export const files = {
  ready: 'Your file is ready',
  share: 'Share',
  cancel: 'Cancel',
  saveSlip: 'Save slip as PDF',
  saveTag: 'Save tag as PDF',
  savePoster: 'Save poster as PDF',
} as const;
