export const receiptPdf = {
  title: 'Recibo',
  number: 'Nº {{number}}',
  heading: 'Recibo nº {{number}}',
  date: 'Data',
  customer: 'Cliente',
  addressee: '{{name}}',
  taxNumber: 'Inscrição fiscal {{number}}',
  work: 'Serviço',
  smallPrint:
    'Emitido por {{shop}}. Os pagamentos são os lançados pela loja até a retirada do aparelho. O Mendlane não movimenta dinheiro.',
} as const;

export const billPdf = {
  subtotal: 'Subtotal',
  payments: 'Pagamentos',
  noPayments: 'Nenhum lançado',
  balance: { due: 'Saldo a pagar', owed: 'A devolver ao cliente' },
  settled: 'Quitado',
} as const;

export const slipPdf = {
  title: 'Comprovante de entrada',
  follow: 'Acompanhe seu reparo',
  followHelp: {
    tracking: 'Aponte a câmera do celular. Não precisa ter conta.',
    account: 'Aponte a câmera do celular para abrir no Mendlane.',
  },
  received: 'Recebido',
  terms: 'Termos',
  signature: 'Assinatura do cliente',
  smallPrint: 'Guarde este comprovante e traga-o na retirada. Orçamento não é cobrança.',
} as const;

export const tagPdf = { title: 'Etiqueta do aparelho' } as const;

export const posterPdf = {
  title: 'Cartaz',
  headline: 'Quebrou?\nA gente conserta.',
  lead: 'Agende seu reparo pelo celular, a qualquer hora.',
  action: 'Escaneie e agende seu reparo',
  steps: {
    book: { title: 'Agende', text: 'Conte o defeito e escolha quando trazer o aparelho.' },
    follow: { title: 'Acompanhe', text: 'Veja cada etapa e saiba assim que ficar pronto.' },
    keep: { title: 'Retire', text: 'O recibo e o registro de serviço ficam com você.' },
  },
} as const;
