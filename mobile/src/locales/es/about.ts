export const about = {
  title: 'Acerca de',
  support: 'Contactar con soporte',
  supportSubject: 'Ayuda con Mendlane',
  version: 'Versión {{version}}',
};

export const appUpdate = {
  title: 'Actualiza Mendlane para continuar',
  text: 'Esta versión ya no es compatible. Al actualizar conservas tus reparaciones y cualquier reserva o mensaje sin enviar.',
  from: {
    appStore: 'Actualizar en App Store',
    googlePlay: 'Actualizar en Google Play',
    reload: 'Recargar para actualizar',
  },
  kept_one: 'Se conserva en este dispositivo mientras actualizas.',
  kept_other: 'Se conservan en este dispositivo mientras actualizas.',
  noStore: 'La tienda no se abrió. Busca allí Mendlane para actualizar.',
};

export const credits = {
  title: 'Créditos',
  places: 'Mapas y lugares',
  geoNames: {
    name: 'GeoNames',
    use: 'Ciudades y códigos postales, adaptados. CC\u00a0BY\u00a04.0',
  },
  openStreetMap: { name: '© Colaboradores de OpenStreetMap', use: 'Mares y lagos. ODbL' },
  naturalEarth: { name: 'Natural Earth', use: 'Fronteras. Dominio público' },
  aggData: { name: 'AggData', use: 'Códigos postales de Canadá' },
  proctor: { name: 'Matthew Proctor y colaboradores', use: 'Códigos postales de Australia' },
  esosedi: { name: 'esosedi', use: 'Nombres locales de regiones. Licencia MIT' },
  japanPost: { name: 'Japan Post', use: 'Nombres de lugares de Japón' },
  look: 'Tipografía e iconos',
  jakarta: { name: 'Plus Jakarta Sans', use: 'De Tokotype. SIL Open Font License' },
  noto: { name: 'Noto Sans', use: 'En los PDF. SIL Open Font License' },
  ionicons: { name: 'Ionicons', use: 'De Ionic. Licencia MIT' },
};
