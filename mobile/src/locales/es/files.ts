export const files = {
  ready: 'Tu archivo está listo',
  share: 'Compartir',
  cancel: 'Cancelar',
  saveSlip: 'Guardar comprobante en PDF',
  saveTag: 'Guardar etiqueta en PDF',
  savePoster: 'Guardar cartel en PDF',
} as const;
