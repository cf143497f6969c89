export const team = {
  left_shop: 'Você não faz mais parte da equipe desta loja.',
  on_team: 'Essa pessoa já é da sua equipe.',
  invite_expired: 'Este convite expirou. Peça ao proprietário da loja para reenviá-lo.',
  owner_needed: 'A loja precisa de um proprietário. Transfira-a para alguém antes de sair.',
  team_limit:
    'Uma equipe tem no máximo {{count}} pessoas, contando os convites. Revogue um convite ou remova alguém antes.',
  invites_from_shop: 'Sua loja atingiu o limite diário de convites. $t(retry)',
  invites_to_address: 'Este e-mail já recebeu {{limit}} convites seus em um dia. $t(retry)',
} as const;
