export const about = {
  title: 'Sobre',
  support: 'Falar com o suporte',
  supportSubject: 'Ajuda com o Mendlane',
  version: 'Versão {{version}}',
};

export const appUpdate = {
  title: 'Atualize o Mendlane para continuar',
  text: 'Esta versão não tem mais suporte. Ao atualizar, você mantém seus reparos e os agendamentos e mensagens ainda não enviados.',
  from: {
    appStore: 'Atualizar na App Store',
    googlePlay: 'Atualizar no Google Play',
    reload: 'Recarregar para atualizar',
  },
  kept_one: 'Tudo fica salvo neste aparelho durante a atualização.',
  kept_other: 'Tudo fica salvo neste aparelho durante a atualização.',
  noStore: 'A loja de apps não abriu. Procure o Mendlane nela para atualizar.',
};

export const credits = {
  title: 'Créditos',
  places: 'Mapas e locais',
  geoNames: { name: 'GeoNames', use: 'Cidades e códigos postais, adaptados. CC\u00a0BY\u00a04.0' },
  openStreetMap: { name: '© Colaboradores do OpenStreetMap', use: 'Mares e lagos. ODbL' },
  naturalEarth: { name: 'Natural Earth', use: 'Fronteiras. Domínio público' },
  aggData: { name: 'AggData', use: 'Códigos postais do Canadá' },
  proctor: { name: 'Matthew Proctor e colaboradores', use: 'Códigos postais da Austrália' },
  esosedi: { name: 'esosedi', use: 'Nomes locais das regiões. Licença MIT' },
  japanPost: { name: 'Japan Post', use: 'Nomes de lugares do Japão' },
  look: 'Fontes e ícones',
  jakarta: { name: 'Plus Jakarta Sans', use: 'De Tokotype. SIL Open Font License' },
  noto: { name: 'Noto Sans', use: 'Nos PDFs. SIL Open Font License' },
  ionicons: { name: 'Ionicons', use: 'De Ionic. Licença MIT' },
};
