export const bill = {
  title: 'Cobrança',
  money: 'Valores',
  edit: 'Editar',
  editNamed: 'Editar a cobrança',
  none: 'Ainda sem cobrança',
  estimate: 'Orçamento',
  estimateStates: {
    unanswered: 'Sem resposta',
    lapsed: 'Expirado',
    approved: 'Aprovado',
    declined: 'Recusado',
  },
  estimateWithTax: 'O valor total a pagar, com {{label}}.',
  paymentRow: '{{kind}} · {{method}}, {{day}}',
  paymentBrief: '{{amount}} · {{method}}',
  balance: {
    open: { due: 'A pagar na retirada', owed: 'A reembolsar', settled: 'Quitado' },
    counter: { due: 'A receber agora', owed: 'A devolver', settled: 'Quitado' },
    closed: {
      due: 'Não pago na retirada',
      owed: 'Não reembolsado na retirada',
      settled: 'Quitado',
    },
    brief: { due: '{{amount}} a pagar', owed: '{{amount}} a reembolsar', settled: 'Pago' },
  },
  noChargeHelp: 'O registro vai indicar que este reparo foi gratuito.',
  chargeNeeded: 'Adicione um item ou escolha Sem custo.',
  startedFrom: {
    estimate: 'Preenchida com o orçamento.',
    price: 'Preenchida com o preço mostrado ao cliente.',
  },
  firstLine: 'Reparo',
  lineOrigin: 'Origem do item {{line}}',
  addDiscount: 'Dar desconto',
  discount: 'Desconto ({{currency}})',
  currentTax: 'Usar o imposto atual da loja',
  services: 'Serviços',
  workDoneHint: 'Para o cliente, que decide se um comprador pode ver.',
  summary: 'Visível para futuros donos',
  summaryHint: 'Uma frase sobre o que foi feito. Não inclua nomes nem dados pessoais.',
  heldMoney: {
    staff: 'Há um total pago de {{amount}}. Se for devolver, lance o reembolso antes.',
    customer: 'Você pagou {{amount}}. Peça o reembolso à loja antes de cancelar.',
  },
};

export const payments = {
  note: 'Lançar pagamento',
  help: 'O Mendlane não movimenta dinheiro. O cliente vê o que você lançar.',
  amount: 'Valor ({{currency}})',
  method: { payment: 'Forma de pagamento', refund: 'Forma de reembolso' },
  notYet: { payment: 'Ainda não pago', refund: 'Ainda não reembolsado' },
  confirm: { payment: 'Lançar pagamento', refund: 'Lançar reembolso' },
  aboveDue: 'Isso passa do valor devido em {{amount}}.',
  part: 'Lançar pagamento parcial',
  remove: {
    title: 'Remover lançamento errado',
    help: 'A linha do tempo mantém as duas etapas, e o cliente é avisado. Depois você pode lançar de novo.',
    choose: 'Escolha o lançamento a remover.',
    confirm: 'Remover',
  },
};

export const handBack = {
  noCode: 'Sem código?',
  nothingSaved: 'Nada foi salvo ainda, nem o pagamento. Corrija ou apague o código.',
};

export const corrections = {
  work: 'Corrigir serviço ou cobrança',
  intake: 'Corrigir a entrada',
  intakeParts: 'Nº de série, estado, acessórios e fotos',
  help: 'O cliente vê cada correção na linha do tempo.',
  confirm: 'Salvar correção',
  changed: 'Alterações: {{parts}}',
  addMine: 'Juntar a minha',
  discardMine: 'Descartar a minha',
  addHelp:
    'Sua versão ainda não foi salva. Junte-a ao que já existe e confira tudo antes de salvar.',
  joined: 'Suas alterações agora estão junto com as outras. Confira e salve.',
  theirSerial: 'O número de série foi salvo como {{serial}}.',
};

export const taxForm = {
  kind: 'Imposto nas cobranças',
  none: { title: 'Sem imposto', text: 'As cobranças não mostram imposto.' },
  added: {
    title: 'Somado ao preço',
    text: 'Seus preços não incluem o imposto, que é cobrado à parte.',
  },
  included: {
    title: 'Incluído nos preços',
    text: 'Seus preços já incluem o imposto, como no ISS.',
  },
  label: 'Nome do imposto',
  labelHint: 'Como deve aparecer nas cobranças, por exemplo ISS, ICMS ou IVA.',
  percent: 'Alíquota (%)',
  appliesTo: 'Incide sobre',
  scopes: { all: 'Peças e mão de obra', parts: 'Só peças' },
  number: 'Inscrição fiscal',
  numberHint: 'O CNPJ, por exemplo. Sai nos recibos e não aparece na sua página.',
};
