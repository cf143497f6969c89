export const rates = {
  too_fast: 'Foi muita coisa de uma vez. Aguarde um pouco e tente de novo.',
  server_busy: 'O Mendlane está sobrecarregado agora. Tente de novo em alguns segundos.',
  exports_under_way:
    'Seus outros arquivos ainda estão a caminho. Tente de novo quando um deles chegar.',
  held_call_limit: 'Uma sessão pode manter no máximo {{count}} chamadas ao mesmo tempo.',
  daily_booking_limit: 'Você atingiu o limite de {{limit}} agendamentos por dia. $t(retry)',
  daily_upload_limit: 'Você atingiu o limite de {{limit}} fotos por dia. $t(retry)',
  message_limit:
    'Cada parte pode enviar no máximo {{count}} mensagens sobre um reparo. Continue por telefone.',
  event_limit:
    'Cada parte pode fazer no máximo {{count}} alterações em um reparo. Ele ainda pode avançar e ser encerrado.',
} as const;
