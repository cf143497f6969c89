export const files = {
  ready: 'ファイルの準備ができました',
  share: '共有',
  cancel: 'キャンセル',
  saveSlip: '預かり証をPDFで保存',
  saveTag: '管理タグをPDFで保存',
  savePoster: 'ポスターをPDFで保存',
} as const;
