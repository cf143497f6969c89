export const pdf = {
  page: 'Página {{page}} de {{pages}}',
  unprintable:
    '{{mark}} substitui um caractere que este documento não consegue imprimir. O app Mendlane mostra o texto completo.',
  warranty_one: '{{count}} dia a partir da retirada, até {{date}}',
  warranty_other: '{{count}} dias a partir da retirada, até {{date}}',
  warrantyMonths_one: '{{count}} mês a partir da retirada, até {{date}}',
  warrantyMonths_other: '{{count}} meses a partir da retirada, até {{date}}',
} as const;

export const recordPdf = {
  title: 'Registro de serviço',
  seeAddenda: 'Veja os adendos no final',
  notRecorded: 'Não registrado',
  noWarranty: 'Sem garantia',
  serial: 'Nº de série {{serial}}',
  stages: { reported: 'Relatado', received: 'Recebido', done: 'Realizado' },
  estimate: { approved: 'Aprovado', unapproved: 'Orçado' },
  lastEstimate: { declined: '{{amount}} (recusado)', open: '{{amount}} (sem resposta registrada)' },
  charges: { title: 'Itens cobrados', kind: 'Tipo', description: 'Descrição', amount: 'Valor' },
  moreMessages_one:
    'A conversa é longa demais para imprimir. O app Mendlane mostra mais {{count}} mensagem.',
  moreMessages_other:
    'A conversa é longa demais para imprimir. O app Mendlane mostra mais {{count}} mensagens.',
  slipTerms: 'Termos do comprovante de entrada',
  noReason: 'Não informado',
  pickupCode: { checked: 'Conferido na retirada', unchecked: 'Retirado sem o código' },
  logs: { events: 'Linha do tempo', messages: 'Mensagens', addenda: 'Adendos' },
  event: { slot: 'Entrega: {{slot}}', estimate: 'Orçamento de {{amount}}', withdrawn: 'Removido' },
  author: { customer: '{{name}} (dono)', staff: '{{name}} (loja)' },
  smallPrint:
    'Preenchido pela loja e pelo dono do aparelho e fechado para edição em {{date}}. O que vier depois é um adendo datado. Orçamento não é cobrança, e este registro não é recibo de pagamento. Os horários são os da loja ({{zone}}).',
} as const;
