export const sharing = {
  action: 'Compartilhar histórico',
  actionHelp: 'Para um comprador: link, QR code e PDF.',
  title: 'Compartilhar histórico',
  preview: 'É isto que o comprador vai ver',
  previewHelp:
    'Seu nome, preços, mensagens e fotos ficam de fora. Qualquer pessoa com o link pode abrir.',
  showNotes: 'Mostrar a descrição do serviço e as peças',
  showNotesOf: 'Mostrar a descrição do serviço e as peças da OS {{reference}}',
  make: 'Criar link',
  makeAnother: 'Criar outro link',
  makeHelp: 'Ele dura {{days}} dias, e você pode revogá-lo.',
  needsConnection: 'É preciso ter conexão para criar um link.',
  links: 'Seus links',
  made: 'Criado em {{date}}',
  until: 'Vale até {{date}}',
  notes_zero: 'Não mostra descrições de serviço',
  notes_one: 'Mostra a descrição de {{count}} registro',
  notes_other: 'Mostra as descrições de {{count}} registros',
  link: {
    title: 'Link para o comprador',
    code: 'QR code do link',
    send: 'Compartilhar link',
    subject: 'Histórico de reparos do {{device}}',
    pdf: 'Salvar histórico em PDF',
    pdfName: 'Histórico de reparos do {{device}}.pdf',
  },
  revoke: {
    action: 'Revogar link',
    question: 'Revogar este link?',
    help: 'Ele para de funcionar na hora, assim como o QR code dos PDFs salvos com ele.',
    keep: 'Manter',
    done: 'Link revogado',
  },
};

export const addedRepair = {
  section: 'Reparos feitos em outro lugar',
  add: 'Adicionar reparo feito em outro lugar',
  edit: 'Editar reparo',
  help: 'Quem receber este histórico vê o reparo como “Adicionado pelo dono”.',
  fields: {
    services: 'O que foi reparado?',
    date: 'Data do reparo',
    shopName: 'Quem fez o reparo?',
    summary: 'O que foi feito?',
    photoPaths: 'Fotos',
  },
  receiptHint: 'Adicione o recibo. Só você vê estas fotos.',
  photos_one: '{{count}} foto',
  photos_other: '{{count}} fotos',
  remove: {
    action: 'Remover reparo',
    question: 'Remover este reparo?',
    help: 'Ele sai do histórico do aparelho, junto com as fotos.',
    keep: 'Manter',
    done: 'Reparo removido',
  },
};

export const serialCheck = {
  title: 'O número de série difere do agendamento',
  customer: 'A loja leu {{read}} no aparelho, e você informou {{booked}}.',
  staff: 'No aparelho consta {{read}}, e o cliente informou {{booked}}. Ele também vê este aviso.',
  typing: 'O cliente informou {{booked}}. Ele será avisado da diferença.',
  adopt: 'Salvar o número lido pela loja',
};
