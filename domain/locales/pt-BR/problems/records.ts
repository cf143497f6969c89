export const records = {
  repair_open: 'Este reparo ainda está em aberto. Envie uma mensagem.',
  device_limit:
    'Você atingiu o limite de {{count}} aparelhos salvos. Remova um para adicionar outro.',
  addendum_limit: 'Cada parte pode incluir no máximo {{count}} adendos em um registro.',
  serial_change_limit:
    'O número de série de um aparelho com reparos pode ser alterado no máximo {{count}} vezes.',
  share_limit: 'Um aparelho pode ter no máximo {{count}} links. Revogue um para criar outro.',
  added_repair_limit: 'Você pode adicionar no máximo {{count}} reparos a um aparelho.',
  serial_check_limit: 'Foram muitos números de série que não conferem. $t(retry)',
  not_in_history: 'Esse registro não está no histórico deste aparelho.',
  repair_date_range: 'Escolha o dia do reparo: hoje ou antes.',
  repair_services_needed: 'Escolha o que foi reparado.',
  kind_needed: 'Escolha um tipo de aparelho.',
  brand_needed: 'Informe a marca.',
  model_needed: 'Informe o modelo.',
  addendum_needed: 'Escreva o adendo.',
  only_customers_save: 'Só uma conta de cliente pode salvar aparelhos.',
  no_record_yet:
    'Este reparo ainda está em aberto. O registro poderá ser exportado quando ele for encerrado.',
  no_receipt_yet: 'O recibo fica disponível após a retirada do aparelho.',
  no_receipt: 'Nenhum recibo foi emitido para este reparo.',
} as const;
