export const files = {
  ready: 'Ihre Datei ist fertig',
  share: 'Teilen',
  cancel: 'Abbrechen',
  saveSlip: 'Abholschein als PDF',
  saveTag: 'Etikett als PDF',
  savePoster: 'Plakat als PDF',
} as const;
