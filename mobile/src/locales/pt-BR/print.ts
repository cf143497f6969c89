export const print = {
  title: 'Imprimir',
  menu: 'Impressão',
  needsConnection: 'É preciso ter conexão para imprimir.',
  saved: 'Salvo em PDF. Abra para imprimir.',
  paper: {
    title: 'Papel dos comprovantes',
    help: 'Fica salvo neste aparelho',
    sheet: 'A4 ou Carta',
    roll: 'Bobina de 80 mm',
  },
  slip: {
    title: 'Comprovante de entrada',
    help: 'Para o cliente, com seus termos e um código para acompanhar o reparo',
    action: 'Imprimir comprovante',
    file: 'Comprovante {{reference}}',
    failed: 'O comprovante não foi impresso. Escolha Imprimir no reparo para tentar de novo.',
  },
  tag: {
    title: 'Etiqueta do aparelho',
    help: 'Etiqueta de 62 mm. Escaneie para abrir este reparo',
    action: 'Imprimir etiqueta',
    file: 'Etiqueta {{reference}}',
  },
  poster: {
    action: 'Imprimir cartaz',
    help: 'Com um QR code que leva à sua página',
    unapproved: 'O QR code funciona quando sua loja for aprovada',
    file: 'Cartaz de {{shop}}',
  },
} as const;

export const receipt = {
  save: 'Salvar recibo',
  print: 'Imprimir recibo',
  file: 'Recibo {{number}} {{reference}}',
} as const;

export const scan = {
  title: 'Escanear etiqueta',
  help: 'Aponte a câmera para uma etiqueta ou um comprovante.',
  reference: 'Ou digite o número da OS',
  referenceHint: 'Um leitor USB ou Bluetooth também funciona aqui.',
  open: 'Abrir reparo',
  closeFirst: 'Feche isto antes e escaneie de novo.',
  notFound: 'Nenhum reparo encontrado',
  home: 'Ir para o início',
  camera: {
    denied: {
      title: 'Sem permissão para a câmera',
      text: 'Libere a câmera para o Mendlane nas configurações ou digite o número da OS abaixo.',
    },
    unavailable: {
      title: 'A câmera não iniciou',
      text: 'Talvez não haja câmera, ou outro app a esteja usando. Você pode digitar o número da OS abaixo.',
    },
    retry: 'Tentar a câmera de novo',
  },
} as const;
