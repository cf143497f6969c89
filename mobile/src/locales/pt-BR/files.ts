export const files = {
  ready: 'Seu arquivo está pronto',
  share: 'Compartilhar',
  cancel: 'Cancelar',
  saveSlip: 'Salvar comprovante em PDF',
  saveTag: 'Salvar etiqueta em PDF',
  savePoster: 'Salvar cartaz em PDF',
} as const;
