export const booking = {
  shop_unavailable: 'Esta loja não está aceitando agendamentos no momento.',
  kind_not_repaired: 'Esta loja não atende esse tipo de aparelho.',
  slot_unavailable: 'Esse horário já passou ou está fora do funcionamento da loja. Escolha outro.',
  repair_limit:
    'Você atingiu o limite de {{count}} reparos em aberto. Retire ou cancele um para agendar outro.',
  already_booked: 'Este aparelho já tem um reparo em aberto.',
  not_in_warranty: 'Esse reparo não tem garantia vigente nesta loja. Agende um novo reparo.',
  issue_too_short: 'Descreva o problema com pelo menos {{count}} caracteres.',
  only_customers_book: 'Só uma conta de cliente pode agendar reparos.',
  account_suspended: 'Sua conta não pode fazer novos agendamentos.',
  suspended_because: 'Sua conta não pode fazer novos agendamentos. Motivo informado: {{reason}}',
  not_your_record: 'Esse registro de serviço não é seu.',
} as const;
