export const status = {
  submitted: 'Enviado',
  accepted: 'Aceito',
  checked_in: 'Recebido',
  diagnosing: 'Em diagnóstico',
  info_needed: 'Com dúvida',
  repairing: 'Em reparo',
  ready: 'Pronto',
  collected: 'Retirado',
  cancelled: 'Cancelado',
  declined: 'Recusado',
} as const;

export const outcomes = {
  repaired: 'Reparado',
  not_repairable: 'Sem reparo possível',
  estimate_declined: 'Orçamento recusado',
  no_fault_found: 'Nenhum defeito encontrado',
  unknown: 'Outro resultado',
} as const;

export const eventKinds = {
  reschedule: 'Reagendado',
  estimate: 'Orçamento enviado',
  ready_by: 'Prazo de conclusão',
  estimate_approved: 'Orçamento aprovado',
  estimate_declined: 'Orçamento recusado',
  decision_withdrawn: 'Decisão desfeita',
  address_changed: 'Novo endereço da loja',
  drop_off_stranded: 'A entrega precisa de novo horário',
  drop_off_restored: 'A entrega está mantida',
  shop_closed: 'A loja fechou',
  payment: 'Pagamento lançado',
  refund: 'Reembolso lançado',
  payment_removed: 'Lançamento removido',
  intake_corrected: 'Entrada corrigida',
  work_corrected: 'Serviço ou cobrança corrigidos',
  parts_awaited: 'Aguardando peças',
  parts_wait_ended: 'Fim da espera por peças',
  unknown: 'Reparo atualizado',
} as const;

export const eventDetails = { noShow: 'Marcado como não comparecimento' } as const;

export const chargeKinds = { part: 'Peça', labour: 'Mão de obra' } as const;

export const messageKinds = {
  question: 'Pergunta',
  recorded_answer: 'Resposta registrada pela loja',
  unreachable: 'Não foi possível contatar',
  unknown: 'Mensagem',
} as const;

export const deviceKinds = {
  smartphone: 'Celular',
  tablet: 'Tablet',
  laptop: 'Notebook',
  desktop: 'Desktop',
  smartwatch: 'Relógio',
  console: 'Videogame',
  macbook: 'MacBook',
  other: 'Outro',
  unknown: 'Outro tipo',
} as const;

export const services = {
  screen: 'Tela',
  battery: 'Bateria',
  charging: 'Carregamento',
  power: 'Energia',
  liquid: 'Dano por líquido',
  camera: 'Câmera',
  sound: 'Som',
  keyboard: 'Teclado',
  heat: 'Aquecimento',
  slow: 'Otimização',
  picture: 'Saída de vídeo',
  controller: 'Controle',
  games: 'Leitor de jogos',
  buttons: 'Botões',
  data_recovery: 'Recuperação de dados',
  diagnosis: 'Diagnóstico',
  other: 'Outro',
  unknown: 'Outro serviço',
} as const;
