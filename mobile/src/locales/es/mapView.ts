export const mapView = {
  shop: 'Taller de reparación',
  cluster: '{{count, number}} talleres',
  thousands: '{{value}}k',
  failed: 'El mapa no se cargó',
  credits: '© Colaboradores de OpenStreetMap · GeoNames',
};
